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
from favilla.backoffice.sql import acquire_publishing_lock, run_sql, stream_chunks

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


def copy_pdf(source_path: Path, path: Path) -> None:
    """Store the file from which the name of `path` was built, unless it has changed since."""
    content = source_path.read_bytes()
    if build_stored_name(content) != path.name:
        raise OSError(f"{source_path} changed during the import")
    store_pdf(path, content)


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


async def prune_pdfs(backends: Backends) -> int:
    """Delete the files that an interrupted operation left behind, and return their number.

    It visits only the supplies of this database, so the files of an unrelated one are safe.
    """
    query = """
        SELECT supply.id::text, ARRAY(SELECT pdf_path FROM bill WHERE supply_id = supply.id)
        FROM supply
    """
    deleted_count = 0
    async with backends.database.open_session() as session:
        await acquire_publishing_lock(session)
        async for chunk in stream_chunks(session, query):
            for supply_id, used_paths in chunk:
                for path in (backends.pdf_directory / supply_id).glob("*"):
                    if f"{supply_id}/{path.name}" not in used_paths:
                        path.unlink()
                        deleted_count += 1
    return deleted_count
