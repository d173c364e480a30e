export const PREVIEW_PORT = Number(process.env.E2E_PORT ?? 8190);

export const PREVIEW_URL = `http://localhost:${PREVIEW_PORT}`;
export const API_URL = `http://localhost:${PREVIEW_PORT + 1}`;
/** The fake push gateway, which also serves the mails that the SMTP sink received. */
export const GATEWAY_URL = `http://localhost:${PREVIEW_PORT + 2}`;
