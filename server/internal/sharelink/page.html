{{define "download-icon"}}<svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><path d="M12 4v11m-4.5-4.5L12 15l4.5-4.5M5 20h14"/></svg>{{end -}}
<!doctype html>
<html lang="{{.Text.Language}}">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width, initial-scale=1">
  <meta name="color-scheme" content="light dark">
  <meta name="robots" content="noindex, nofollow, noarchive">
  <meta property="og:site_name" content="Dialpost">
  <meta property="og:title" content="{{.Title}}">
  {{with .Mail}}<meta property="og:description" content="{{.Snippet}}">{{end}}
  <link rel="icon" href="data:,">
  <title>{{.Title}}</title>
  <style>{{getThemeCSS}}{{template "page.css"}}</style>
</head>
<body>
  <header class="brand">
    {{getLogo}}
    <strong>Dialpost</strong>
    <span>{{if .Mail}}{{.Text.SharedMail}}{{else if .Files}}{{.Text.SharedFile}}{{else if .Invitation}}{{.Text.GroupInvitation}}{{end}}</span>
  </header>

  {{if .Mail}}
  <main class="card">
    <h1 dir="auto">{{.Title}}</h1>
    <div class="sender">
      <span class="avatar" aria-hidden="true">{{.Mail.Initial}}</span>
      <div>
        <strong dir="auto">{{or .Mail.From.Name .Mail.From.Address}}</strong>
        {{if .Mail.From.Name}}<span class="mono">{{.Mail.From.Address}}</span>{{end}}
      </div>
    </div>
    <div class="details">
      {{with .Mail.To}}<p><span>{{$.Text.To}}</span> {{.}}</p>{{end}}
      {{with .Mail.Cc}}<p><span>{{$.Text.Cc}}</span> {{.}}</p>{{end}}
      <p><span>{{.Mail.Date}}</span></p>
    </div>
    {{if .Mail.HasBlockedImages}}
    <p class="notice">{{.Text.ImagesBlocked}} <a href="?images=true">{{.Text.ShowImages}}</a></p>
    {{end}}
    <article class="body{{if .Mail.HasOwnColors}} own-colors{{end}}" dir="auto">{{.Mail.Body}}</article>
    {{with .Files}}
    <h2>{{$.Text.Attachments}}</h2>
    {{range .}}
    <a class="file" href="{{.URL}}">
      <span class="tile" aria-hidden="true">{{.Extension}}</span>
      <span class="name">{{.Name}}<span class="mono">{{.Size}}</span></span>
      {{template "download-icon"}}
    </a>
    {{end}}
    {{end}}
  </main>
  {{else if .Files}}
  <main class="card centered">
    {{range .Files}}
    <span class="tile" aria-hidden="true">{{.Extension}}</span>
    <h1 dir="auto">{{.Name}}</h1>
    <span class="mono">{{.Size}}</span>
    <a class="button" href="{{.URL}}">{{template "download-icon"}}{{$.Text.Download}}</a>
    {{end}}
  </main>
  {{else if .Invitation}}
  <main class="card centered">
    <span class="tile">
      <svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><circle cx="9" cy="8" r="3.5"/><path d="M2.5 20a6.5 6 0 0 1 13 0M16 4.7a3.5 3.5 0 0 1 0 6.6M18.5 15a6 6 0 0 1 3 5"/></svg>
    </span>
    <p>{{.Text.InvitedToJoin}}</p>
    <h1 dir="auto">{{.Title}}</h1>
    <span class="mono">{{.Invitation.MemberCount}}</span>
    <a class="button" href="{{.Invitation.AppURL}}">{{.Text.OpenInApp}}</a>
    <p>{{.Text.InstallHint}}</p>
  </main>
  {{else}}
  <main class="card centered">
    <span class="tile muted">
      <svg class="icon" viewBox="0 0 24 24" aria-hidden="true"><circle cx="12" cy="12" r="9"/><path d="M12 7v5l3 2"/></svg>
    </span>
    <h1>{{.Text.GoneTitle}}</h1>
    <p>{{.Text.GoneMessage}}</p>
  </main>
  {{end}}

  <footer>
    {{with .Expiry}}<p>{{.}}</p>{{end}}
    <p>{{.Text.ProductTagline}}</p>
  </footer>
</body>
</html>
