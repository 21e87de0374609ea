{{define "chat-row"}}
<li><a class="row" href="/chats/{{.UserID}}">
  <div><strong>{{formatPhone .Phone}}</strong><p class="excerpt">{{.LastText}}</p></div>
  <time class="mono">{{formatTime .UpdatedAt}}</time>
</a></li>
{{end}}

{{template "start" .}}
<h1>Chats</h1>
<div id="live">
  <h2>Waiting for an answer</h2>
  <ul class="rows">{{range .Content.Waiting}}{{template "chat-row" .}}{{else}}<li class="empty">Nobody is waiting.</li>{{end}}</ul>
  {{with .Content.Answered}}
  <h2>Answered</h2>
  <ul class="rows">{{range .}}{{template "chat-row" .}}{{end}}</ul>
  {{end}}
</div>
<script src="/static/live.js" type="module"></script>
{{template "end"}}
