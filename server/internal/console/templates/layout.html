{{define "start"}}<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <title>{{.Title}} · Dialpost support</title>
  <link rel="stylesheet" href="/theme.css">
  <link rel="stylesheet" href="/static/console.css">
</head>
<body>
{{if .OperatorName}}
<nav>
  <div class="brand">{{getLogo}}<strong>Dialpost support</strong></div>
  <a href="/" {{if eq .Title "Chats"}}aria-current="page"{{end}}>Chats</a>
  <a href="/feedback" {{if eq .Title "Feedback"}}aria-current="page"{{end}}>Feedback</a>
  <a href="/beta" {{if eq .Title "AI beta"}}aria-current="page"{{end}}>AI beta</a>
  <a href="/perks" {{if eq .Title "Perks"}}aria-current="page"{{end}}>Perks</a>
  <a href="/audit" {{if eq .Title "Audit log"}}aria-current="page"{{end}}>Audit log</a>
  <form method="post" action="/sign-out">
    <span class="mono">{{.OperatorName}}</span>
    <button class="secondary">Sign out</button>
  </form>
</nav>
{{end}}
<main>
{{end}}

{{define "end"}}
</main>
</body>
</html>
{{end}}

{{define "older"}}{{with .NextCursor}}<p class="older"><a href="?cursor={{.}}">Older</a></p>{{end}}{{end}}
