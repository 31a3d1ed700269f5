"""Development tooling: the demo seed, the staff simulator and set-up for browser tests."""
