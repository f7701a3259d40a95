"""One function for each email that the server sends."""

from email.message import EmailMessage
from urllib.parse import quote

from landfall.catalog.schemas import DestinationSummary, PlanTerms
from landfall.emails.rendering import EmailContent, Installation, PdfAttachment, render_email
from landfall.emails.translation import Translator
from landfall.schemas import Locale, PaymentMethod

INSTALLER_URL_BY_TEXT_KEY = {
    "ready.install_iphone": "https://esimsetup.apple.com/esim_qrcode_provisioning",
    "ready.install_android": "https://esimsetup.android.com/esim_qrcode_provisioning",
}


def _describe_esim(
    translator: Translator, destination: DestinationSummary, label: str | None
) -> dict[str, str]:
    details = {
        translator.get_text("common.destination"): destination.name.get_text(translator.locale)
    }
    if label:
        details[translator.get_text("common.label")] = label
    return details


def build_sign_in_email(
    *, recipient: str, locale: Locale, code: str, validity_minutes: int
) -> EmailMessage:
    translator = Translator(locale)
    duration = translator.format_minutes(validity_minutes)
    content = EmailContent(
        subject=translator.get_text("sign_in.subject", code=code),
        heading=translator.get_text("sign_in.heading"),
        introduction=translator.get_text("sign_in.introduction", duration=duration),
        code=code,
        footnotes=[translator.get_text("sign_in.footnote")],
    )
    return render_email(recipient, translator, content)


def build_ready_email(
    *,
    recipient: str,
    locale: Locale,
    destination: DestinationSummary,
    plan: PlanTerms,
    label: str | None,
    qr_payload: str,
    smdp_address: str,
    activation_code: str,
    receipt: PdfAttachment,
) -> EmailMessage:
    translator = Translator(locale)
    manual_details = {
        translator.get_text("ready.smdp_address"): smdp_address,
        translator.get_text("ready.activation_code"): activation_code,
    }
    if plan.apn:
        manual_details[translator.get_text("ready.apn")] = plan.apn
    installation = Installation(
        qr_payload=qr_payload,
        links={
            translator.get_text(key): f"{url}?carddata={quote(qr_payload, safe=':$')}"
            for key, url in INSTALLER_URL_BY_TEXT_KEY.items()
        },
        manual_details=manual_details,
        steps=[translator.get_text(f"ready.step_{step}") for step in ("add", "select", "roam")],
    )
    content = EmailContent(
        subject=translator.get_text("ready.subject", destination=destination.name.get_text(locale)),
        heading=translator.get_text("ready.heading"),
        introduction=translator.get_text("ready.introduction"),
        warning=destination.install_notice.get_text(locale) if destination.install_notice else None,
        details={
            **_describe_esim(translator, destination, label),
            translator.get_text("common.plan"): translator.format_plan(plan),
        },
        installation=installation,
        footnotes=[translator.get_text("common.receipt_attached")],
        attachment=receipt,
    )
    return render_email(recipient, translator, content)


def build_top_up_email(
    *,
    recipient: str,
    locale: Locale,
    destination: DestinationSummary,
    plan: PlanTerms,
    label: str | None,
    receipt: PdfAttachment,
) -> EmailMessage:
    translator = Translator(locale)
    destination_name = destination.name.get_text(locale)
    content = EmailContent(
        subject=translator.get_text("top_up.subject", destination=destination_name),
        heading=translator.get_text("top_up.heading"),
        introduction=translator.get_text("top_up.introduction"),
        details={
            **_describe_esim(translator, destination, label),
            translator.get_text("common.plan"): translator.format_plan(plan),
        },
        footnotes=[
            translator.get_text("top_up.no_install"),
            translator.get_text("common.receipt_attached"),
        ],
        attachment=receipt,
    )
    return render_email(recipient, translator, content)


def build_low_data_email(
    *,
    recipient: str,
    locale: Locale,
    destination: DestinationSummary,
    label: str | None,
    remaining_mb: int,
    is_daily_allowance: bool,
) -> EmailMessage:
    translator = Translator(locale)
    section = "daily_allowance" if is_daily_allowance else "low_data"
    destination_name = destination.name.get_text(locale)
    content = EmailContent(
        subject=translator.get_text(f"{section}.subject", destination=destination_name),
        heading=translator.get_text(f"{section}.heading"),
        introduction=translator.get_text(f"{section}.introduction"),
        details={
            **_describe_esim(translator, destination, label),
            translator.get_text(f"{section}.remaining"): translator.format_data(remaining_mb),
        },
        footnotes=[translator.get_text("common.settings_hint")],
    )
    return render_email(recipient, translator, content)


def build_refund_email(
    *,
    recipient: str,
    locale: Locale,
    destination: DestinationSummary,
    amount_minor: int,
    currency: str,
    method: PaymentMethod,
) -> EmailMessage:
    translator = Translator(locale)
    amount = translator.format_money(amount_minor, currency)
    key_suffix = "_wallet" if method is PaymentMethod.WALLET else ""
    content = EmailContent(
        subject=translator.get_text("refund.subject", amount=amount),
        heading=translator.get_text(f"refund.heading{key_suffix}"),
        introduction=translator.get_text(f"refund.introduction{key_suffix}"),
        details={
            **_describe_esim(translator, destination, label=None),
            translator.get_text("refund.amount"): amount,
            translator.get_text("refund.method"): translator.get_text(f"method.{method}"),
        },
        footnotes=[translator.get_text("common.settings_hint")],
    )
    return render_email(recipient, translator, content)


def build_support_email(
    *, recipient: str, reply_to: str, subject: str, message: str, details: dict[str, str]
) -> EmailMessage:
    """Forward a user's request to the staff. The text around the user's words is in English."""
    content = EmailContent(
        subject=f"Support request: {subject}",
        heading=subject,
        introduction=message,
        details=details,
        footnotes=["Reply to this email to answer the customer."],
    )
    email = render_email(recipient, Translator(Locale.EN), content)
    email["Reply-To"] = reply_to
    return email
