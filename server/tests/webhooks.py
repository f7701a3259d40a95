import json

from landfall.webhook_signature import SIGNATURE_HEADER, compute_signature


def build_webhook_headers(secret, now, body):
    signature = compute_signature(secret, int(now.timestamp()), body)
    return {SIGNATURE_HEADER: signature, "Content-Type": "application/json"}


def post_webhook(server, path, payload):
    body = json.dumps(payload).encode()
    secret = server.context.settings.webhook_secret
    headers = build_webhook_headers(secret, server.clock.now(), body)
    return server.client.post(path, content=body, headers=headers)
