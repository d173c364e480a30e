"""Bill PDFs on disk, at `<supply id>/<SHA-256>.pdf` inside PDF_DIRECTORY.

A name that follows from the content is never overwritten with other bytes, and is visible only
once a committed bill refers to it. Files are added and removed under the publishing lock.
"""

import hashlib
import os
from collections.abc import Collection
from pathlib import Path, PurePosixPath
from typing import BinaryIO

from favilla.backoffice.backends import Backends
from favilla.backoffice.limits import MAX_PDF_BYTES
from favilla.backoffice.sql import acquire_publishing_lock, run_sql

PDF_SIGNATURE = b"%PDF-"


def read_pdf(file: BinaryIO) -> bytes:
    """Return the content of `file`. Raises ValueError unless it is a PDF within the size limit."""
    content = file.read(MAX_PDF_BYTES + 1)
    if not content.startswith(PDF_SIGNATURE):
        raise ValueError("is not a PDF")
    if len(content) > MAX_PDF_BYTES:
        raise ValueError(f"is larger than {MAX_PDF_BYTES:,} bytes")
    return content


def build_stored_name(content: bytes) -> str:
    return f"{hashlib.sha256(content).hexdigest()}.pdf"


def store_pdf(path: Path, content: bytes) -> None:
    """Write `path` atomically and durably, unless it exists."""
    if path.exists():
        return
    path.parent.mkdir(parents=True, exist_ok=True)
    temporary_path = path.with_suffix(".tmp")
    with temporary_path.open("wb") as file:
        file.write(content)
        file.flush()
        os.fsync(file.fileno())
    temporary_path.replace(path)


async def remove_unused_pdfs(backends: Backends, pdf_paths: Collection[str]) -> None:
    """Delete those of `pdf_paths` that no bill refers to. Call it after the commit."""
    if not pdf_paths:
        return
    async with backends.database.open_session() as session:
        await acquire_publishing_lock(session)
        result = await run_sql(
            session,
            "SELECT pdf_path FROM bill WHERE supply_id = ANY(CAST(:supply_ids AS uuid[]))",
            supply_ids=[PurePosixPath(path).parent.name for path in pdf_paths],
        )
        for unused_path in set(pdf_paths).difference(result.scalars()):
            (backends.pdf_directory / unused_path).unlink(missing_ok=True)
