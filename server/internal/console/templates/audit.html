{{template "start" .}}
<h1>Audit log</h1>
<ul class="rows">
  {{range .Content.Items}}
  <li class="row">
    <div><strong>{{.Action}}</strong><p class="mono">{{.OperatorName}} · {{.Target}}</p></div>
    <time class="mono">{{formatTime .CreatedAt}}</time>
  </li>
  {{end}}
</ul>
{{template "older" .Content}}
{{template "end"}}
