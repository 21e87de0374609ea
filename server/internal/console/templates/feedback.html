{{template "start" .}}
<h1>Feedback</h1>
<ul class="rows">
  {{range .Content.Items}}
  <li class="row">
    <div>
      <p class="text">{{.Text}}</p>
      <p class="mono">{{formatTime .CreatedAt}}{{if .Phone}} · <a href="/chats/{{.UserID}}">Answer {{formatPhone .Phone}}</a>{{end}}</p>
    </div>
    {{if .ScreenshotBlobID}}<a href="/feedback/{{.ID}}/screenshot"><img src="/feedback/{{.ID}}/screenshot" alt="Screenshot" loading="lazy"></a>{{end}}
  </li>
  {{else}}
  <li class="empty">No feedback yet.</li>
  {{end}}
</ul>
{{template "older" .Content}}
{{template "end"}}
