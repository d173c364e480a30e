import pytest

from favilla.backoffice.limits import MAX_PDF_BYTES
from tests.backoffice.rows import PDF
from tests.support.factories import create_bill

SECOND_PDF = b"%PDF-1.7\nsecond version\n%%EOF"


@pytest.fixture
async def bill(session, supply):
    return await create_bill(session, supply)


@pytest.fixture
def upload(backoffice):
    return lambda bill, content: backoffice.put(f"/bills/{bill.id}/pdf", files={"file": content})


def read_stored_files(settings):
    return [path.read_bytes() for path in settings.pdf_directory.rglob("*") if path.is_file()]


async def test_customer_downloads_the_uploaded_pdf(upload, bill, client):
    await upload(bill, PDF)

    assert (await client.get(f"/bills/{bill.id}/pdf")).content == PDF


async def test_replacing_a_pdf_leaves_only_the_new_file(upload, bill, settings):
    await upload(bill, PDF)

    await upload(bill, SECOND_PDF)

    assert read_stored_files(settings) == [SECOND_PDF]


async def test_uploading_the_same_pdf_again_keeps_it(upload, bill, settings):
    await upload(bill, PDF)

    await upload(bill, PDF)

    assert read_stored_files(settings) == [PDF]


async def test_deleted_pdf_is_not_available(upload, bill, backoffice, client):
    await upload(bill, PDF)

    await backoffice.delete(f"/bills/{bill.id}/pdf")

    assert (await client.get(f"/bills/{bill.id}/pdf")).json()["code"] == "document_not_available"


async def test_deleting_a_bill_deletes_its_file(upload, bill, backoffice, settings):
    await upload(bill, PDF)

    await backoffice.delete(f"/bills/{bill.id}")

    assert read_stored_files(settings) == []


async def test_file_that_another_bill_shares_is_kept(
    upload, bill, backoffice, settings, session, supply
):
    await upload(bill, PDF)
    await upload(await create_bill(session, supply), PDF)

    await backoffice.delete(f"/bills/{bill.id}")

    assert read_stored_files(settings) == [PDF]


@pytest.mark.parametrize(
    ("content", "status_code"),
    [
        pytest.param(b"<html>", 422, id="not a PDF"),
        pytest.param(PDF.ljust(MAX_PDF_BYTES + 1), 413, id="too large"),
    ],
)
async def test_refused_upload_keeps_the_stored_pdf(upload, bill, settings, content, status_code):
    await upload(bill, PDF)

    response = await upload(bill, content)

    assert (response.status_code, read_stored_files(settings)) == (status_code, [PDF])
