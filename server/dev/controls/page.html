{% macro select_esim() %}
<label>eSIM
  <select name="iccid" required>
    {% for esim, email in esims %}
    <option value="{{ esim.iccid }}">{{ email }}: {{ esim.label or esim.destination.name.en }} (…{{ esim.iccid[-4:] }})</option>
    {% endfor %}
  </select>
</label>
{% endmacro %}
<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Landfall dev controls</title>
<style>
  body { font: 15px/1.5 system-ui; max-width: 52em; margin: 2em auto; padding: 0 1em }
  form { display: flex; flex-wrap: wrap; align-items: end; gap: 0.75em; margin: 1em 0 }
  label { display: grid }
  td { padding-right: 1.5em }
  output { color: firebrick }
</style>
<h1>Landfall dev controls</h1>

<h2>Mailbox</h2>
<table>
  {% for email in gateways.mailer.emails | reverse %}
  <tr>
    <td>{{ email.to }}</td>
    <td><a href="/dev/emails/{{ loop.revindex0 }}">{{ email.subject }}</a></td>
    <td>{% if email.message.get_content_subtype() == "mixed" %}<a href="/dev/emails/{{ loop.revindex0 }}/receipt">Receipt</a>{% endif %}</td>
  </tr>
  {% else %}
  <tr><td>No email yet. Ask for a sign-in code in the app, then reload this page.</td></tr>
  {% endfor %}
</table>

<h2>Network</h2>
<form action="/dev/install">
  {{ select_esim() }}
  <button>Mark as installed</button><output></output>
</form>
<form action="/dev/usage">
  {{ select_esim() }}
  <label>Total MB on the current plan <input name="usedMB" type="number" min="0" required></label>
  <label>Country (optional) <input name="countryCode" size="2" maxlength="2"></label>
  <button>Report usage</button><output></output>
</form>

<h2>Provider</h2>
<form action="/dev/provider">
  <label>Mode
    <select name="mode">
      {% for mode in provider_modes %}
      <option {% if mode == gateways.esim_provider.mode %}selected{% endif %}>{{ mode }}</option>
      {% endfor %}
    </select>
  </label>
  <label>Delay in seconds <input name="delaySeconds" type="number" min="0" step="any" value="{{ gateways.esim_provider.delay_seconds }}"></label>
  <button>Apply</button><output></output>
</form>

<h2>Clock</h2>
<p>The server time is {{ now.strftime("%Y-%m-%d %H:%M:%S") }} UTC.</p>
<form action="/dev/clock">
  <label>Seconds <input name="advanceSeconds" type="number" min="0" value="86400" required></label>
  <button>Advance</button><output></output>
</form>

<h2>Charges</h2>
<table>
  {% for capture in gateways.payment_processor.captures | reverse %}
  <tr><td>amountMinor {{ capture.amount_minor }}</td><td>refundedMinor {{ capture.refunded_minor }}</td></tr>
  {% else %}
  <tr><td>No charge yet.</td></tr>
  {% endfor %}
</table>

<script>
  document.addEventListener("submit", async (event) => {
    event.preventDefault();
    const form = event.target;
    const fields = [...new FormData(form)].filter(([, value]) => value !== "");
    const response = await fetch(form.action, {
      method: "POST",
      headers: { "Content-Type": "application/json" },
      body: JSON.stringify(Object.fromEntries(fields)),
    });
    if (response.ok) location.reload();
    else form.querySelector("output").value = (await response.json()).message;
  });
</script>
</html>
