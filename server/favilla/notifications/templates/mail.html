{# Mail clients need tables and inline styles. Nothing is loaded from the network. #}
<!doctype html>
<html lang="{{ language }}">
	<head>
		<meta charset="utf-8" />
		<meta name="viewport" content="width=device-width, initial-scale=1" />
		<meta name="color-scheme" content="light" />
		<title>{{ text.subject }}</title>
	</head>
	<body style="margin: 0; padding: 24px 16px; background: #f7f3ec">
		<table role="presentation" align="center" width="100%" cellpadding="0" cellspacing="0" style="max-width: 520px; color: #1d1712; font: 16px/24px Lexend, -apple-system, 'Segoe UI', Roboto, Helvetica, Arial, sans-serif">
			<tr>
				<td style="padding: 28px; border-radius: 20px 20px 0 0; background-color: #7a2f10; background-image: linear-gradient(135deg, #2a160d, #7a2f10 55%, #b04a18); color: #ffffff; font-size: 24px; font-weight: 700">
					<span aria-hidden="true" style="color: #f4c152">&#10022;</span>&nbsp;Favilla
				</td>
			</tr>
			<tr>
				<td style="padding: 28px; border: 1px solid #e4dbcb; border-top: 0; border-radius: 0 0 20px 20px; background: #fffdf9">
					<h1 style="margin: 0 0 12px; font-size: 22px; line-height: 28px">{{ text.heading }}</h1>
					<p style="margin: 0 0 24px">{{ text.body }}</p>
					{% if link %}
					<p style="margin: 0 0 24px">
						<a href="{{ link }}" style="display: block; padding: 14px 24px; border-radius: 16px; background: #b04a18; color: #ffffff; font-weight: 600; text-align: center; text-decoration: none">{{ text.link_label }}</a>
					</p>
					{% endif %}
					<p style="margin: 0; padding: 14px 16px; border-radius: 14px; background: #efe8dc; color: #6a5c4a; font-size: 14px; line-height: 20px">{{ text.advice }}</p>
				</td>
			</tr>
			<tr>
				<td style="padding: 20px 28px; color: #6a5c4a; font-size: 13px; line-height: 18px; text-align: center">{{ footer }}</td>
			</tr>
		</table>
	</body>
</html>
