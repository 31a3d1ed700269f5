KILOBYTE = 1024
MEGABYTE = 1024 * KILOBYTE


def format_size(size_bytes: int) -> str:
    if size_bytes >= MEGABYTE:
        return f"{size_bytes // MEGABYTE} MB"
    return f"{size_bytes // KILOBYTE} KB"
