{{template "start" .}}
<form class="sign-in" method="post" action="/sign-in">
  <div class="brand">{{getLogo}}<strong>Dialpost support</strong></div>
  <h1>Sign in</h1>
  {{with .Content.Message}}<p class="error" role="alert">{{.}}</p>{{end}}
  <label>Name <input name="name" value="{{.Content.Name}}" autocomplete="username" autocapitalize="none" required autofocus></label>
  <label>Password <input name="password" type="password" autocomplete="current-password" required></label>
  <button>Sign in</button>
</form>
{{template "end"}}
