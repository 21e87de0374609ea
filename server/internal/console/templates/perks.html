{{define "perk-form"}}
<form class="perk" method="post" action="/perks/{{.ID}}">
  <label class="wide">Title <input name="title" value="{{.Title}}" maxlength="80" required></label>
  <label class="wide">Description <input name="description" value="{{.Description}}" maxlength="300"></label>
  <label>Carrier code <input name="carrierCode" value="{{.CarrierCode}}" maxlength="80" required></label>
  <label>Last day <input name="lastDay" type="date" value="{{if .Title}}{{formatDate .ExpiresAt}}{{end}}" required></label>
  <div class="wide">
    {{if .Title}}
    <button>Save</button> <button class="secondary" formaction="/perks/{{.ID}}/end">End now</button>
    {{else}}
    <button>Add perk</button>
    {{end}}
  </div>
</form>
{{end}}

{{template "start" .}}
<h1>Perks</h1>
<ul class="rows">
  {{range .Content.Perks}}
  <li><details>
    <summary class="row">
      <div>
        <strong>{{.Title}}</strong>
        <p class="excerpt">{{if .ExpiresAt.After $.Content.Now}}Until{{else}}Ended{{end}} {{formatDate .ExpiresAt}} · {{.ClaimCount}} claimed</p>
      </div>
      <span class="edit">Edit</span>
    </summary>
    {{template "perk-form" .}}
  </details></li>
  {{else}}
  <li class="empty">No perks yet. Add the first one below.</li>
  {{end}}
</ul>
<h2>New perk</h2>
<div class="rows">{{template "perk-form" .Content.NewPerk}}</div>
{{template "end"}}
