"""Child process of `renderer`: compiles the template named by its argument to standard output."""

import os
import sys
from pathlib import Path

import typst

NICENESS_INCREMENT = 10


def compile_template(template_path: Path) -> bytes:
    # Structure tags would multiply the size of a PDF that consists of long tables.
    return typst.compile(template_path, root=template_path.parent, format="pdf", pdf_tags=False)


if __name__ == "__main__":
    os.nice(NICENESS_INCREMENT)
    sys.stdout.buffer.write(compile_template(Path(sys.argv[1])))
