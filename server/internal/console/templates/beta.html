{{template "start" .}}
<h1>AI beta</h1>
<p class="note">Approval turns the AI tools on at once, on all of the user's devices.</p>
<ul class="rows">
  {{range .Content.Items}}
  <li class="row">
    <div><strong>{{formatPhone .Phone}}</strong><p class="excerpt">Joined Dialpost {{formatDate .CreatedAt}}</p></div>
    <form method="post" action="/beta/{{.ID}}"><button aria-label="Approve {{formatPhone .Phone}}">Approve</button></form>
  </li>
  {{else}}
  <li class="empty">No sign-ups are waiting.</li>
  {{end}}
</ul>
{{template "older" .Content}}
{{template "end"}}
