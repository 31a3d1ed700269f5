def list_missing_steps(client):
    return [step for step, is_done in client.get_json("/live/setup").items() if not is_done]


def test_another_companys_set_up_does_not_count(other_admin_client, patrol):
    assert not any(other_admin_client.get_json("/live/setup").values())


def test_company_with_an_assignment_lacks_only_a_shift(admin_client, assignment):
    assert list_missing_steps(admin_client) == ["hasShift"]
