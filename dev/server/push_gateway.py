"""A stand-in for Expo's push service that speaks its HTTP protocol."""

import time
import uuid
from dataclasses import dataclass, field
from typing import Annotated, Any, Literal

from fastapi import APIRouter, Body, Request
from fastapi.responses import JSONResponse
from pydantic import BaseModel, Field

MAX_MESSAGE_COUNT = 100
MAX_RECEIPT_COUNT = 1000

Fault = Literal[429, 500, "hang"]


class Push(BaseModel):
    to: str
    title: str
    body: str
    data: dict[str, Any]
    channel_id: str = Field(alias="channelId")
    received_at: float = Field(default_factory=time.monotonic)


@dataclass
class PushGateway:
    """The state of the stand-in. Tests set the first five fields to change its responses."""

    fault: Fault | None = None
    access_token: str | None = None
    unregistered_tokens: set[str] = field(default_factory=set)
    rate_limited_tokens: set[str] = field(default_factory=set)
    # Expo refuses a request that mixes the tokens of several projects.
    foreign_project_tokens: set[str] = field(default_factory=set)

    pushes: list[Push] = field(default_factory=list)
    failed_request_count: int = 0
    tokens_by_ticket_id: dict[str, str] = field(default_factory=dict)

    def create_router(self) -> APIRouter:
        router = APIRouter()
        router.post("/--/api/v2/push/send")(self.send_pushes)
        router.post("/--/api/v2/push/getReceipts")(self.get_receipts)
        router.get("/pushes")(self.list_pushes)
        return router

    async def send_pushes(self, request: Request, pushes: list[Push]) -> JSONResponse:
        if failure := await self._simulate_failure(request):
            return failure
        if len(pushes) > MAX_MESSAGE_COUNT:
            return self._refuse_request(400, "PUSH_TOO_MANY_NOTIFICATIONS")
        if len({push.to in self.foreign_project_tokens for push in pushes}) > 1:
            return self._refuse_request(400, "PUSH_TOO_MANY_EXPERIENCE_IDS")
        return JSONResponse({"data": [self._issue_ticket(push) for push in pushes]})

    async def get_receipts(
        self, request: Request, ids: Annotated[list[str], Body(embed=True)]
    ) -> JSONResponse:
        if failure := await self._simulate_failure(request):
            return failure
        if len(ids) > MAX_RECEIPT_COUNT:
            return self._refuse_request(400, "PUSH_TOO_MANY_RECEIPTS")
        receipts = {
            ticket_id: self._get_token_error(self.tokens_by_ticket_id[ticket_id])
            or {"status": "ok"}
            for ticket_id in ids
            if ticket_id in self.tokens_by_ticket_id
        }
        return JSONResponse({"data": receipts})

    async def list_pushes(self, token: str, after: int = 0) -> list[dict[str, Any]]:
        """Return the pushes sent to `token` whose sequence number is greater than `after`."""
        return [
            {"sequence": sequence, "title": push.title, "body": push.body, "data": push.data}
            for sequence, push in enumerate(self.pushes[after:], start=after + 1)
            if push.to == token
        ]

    async def _simulate_failure(self, request: Request) -> JSONResponse | None:
        authorization = request.headers.get("Authorization")
        if self.access_token and authorization != f"Bearer {self.access_token}":
            return self._refuse_request(401, "UNAUTHORIZED")
        if self.fault is None:
            return None
        if self.fault == 429:
            return self._refuse_request(429, "TOO_MANY_REQUESTS")
        response = self._refuse_request(500, "INTERNAL_SERVER_ERROR")
        if self.fault == "hang":
            # The body has been read, so the next ASGI message is the client's disconnection.
            await request.receive()
        return response

    def _issue_ticket(self, push: Push) -> dict[str, Any]:
        if error := self._get_token_error(push.to):
            return error
        ticket_id = str(uuid.uuid4())
        self.tokens_by_ticket_id[ticket_id] = push.to
        self.pushes.append(push)
        return {"status": "ok", "id": ticket_id}

    def _get_token_error(self, token: str) -> dict[str, Any] | None:
        if token in self.unregistered_tokens:
            code = "DeviceNotRegistered"
        elif token in self.rate_limited_tokens:
            code = "MessageRateExceeded"
        else:
            return None
        return {"status": "error", "message": code, "details": {"error": code}}

    def _refuse_request(self, status_code: int, code: str) -> JSONResponse:
        self.failed_request_count += 1
        return JSONResponse({"errors": [{"code": code, "message": code}]}, status_code)
