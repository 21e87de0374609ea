{{template "start" .}}
{{with .Content.User}}
<h1>{{formatPhone .Phone}}</h1>
<p class="note">{{if .IsCarrierCustomer}}Carrier customer{{else}}Not a carrier customer{{end}} · Joined {{formatDate .CreatedAt}}</p>
{{end}}
<div id="live" class="messages">
  {{template "older" .Content.Page}}
  {{range .Content.Page.Items}}
  <div class="message from-{{.Sender}}"><p class="text">{{.Text}}</p><time class="mono">{{formatTime .CreatedAt}}</time></div>
  {{end}}
</div>
<form class="answer" method="post" action="/chats/{{.Content.User.ID}}">
  <input type="hidden" name="messageId" value="{{newID}}">
  <label>Answer <textarea name="text" rows="3" maxlength="4000" required autofocus></textarea></label>
  <button>Send</button>
</form>
<script src="/static/live.js" type="module"></script>
{{template "end"}}
