{{define "title"}}{{t "nav.malls"}}{{end}}
{{define "subtitle"}}{{t "malls.subtitle"}}{{end}}
{{define "actions"}}<a class="button primary" href="/console/malls/new">{{icon "plus"}}{{t "malls.add"}}</a>{{end}}

{{define "content"}}
{{range .Data}}
<section class="card mall-card">
  {{template "mallOutline" .Outline}}
  <div class="stack">
    <div class="row spread">
      <div class="row">
        <h2>{{localize .Mall.Name}}</h2>
        {{if .Mall.Active}}<span class="badge success">{{t "malls.shown"}}</span>{{else}}<span class="badge neutral">{{t "malls.hidden"}}</span>{{end}}
      </div>
      <a class="button small" href="/console/malls/{{.Mall.ID}}">{{t "common.edit"}}<span class="visually-hidden"> {{localize .Mall.Name}}</span></a>
    </div>
    <dl class="facts">
      {{with localize .Mall.Address}}<dt>{{t "malls.address"}}</dt><dd>{{.}}</dd>{{end}}
      <dt>{{t "malls.hours"}}</dt><dd>{{if eq .Mall.OpensAt .Mall.ClosesAt}}{{t "malls.allDay"}}{{else}}{{.Mall.OpensAt}}–{{.Mall.ClosesAt}}{{end}}</dd>
      <dt>{{t "malls.members"}}</dt><dd>{{number .MemberCount}}</dd>
      <dt>{{t "malls.recentWalks"}}</dt><dd>{{number .RecentWalkCount}}</dd>
    </dl>
  </div>
</section>
{{else}}
<div class="card">{{template "empty" empty "store" (t "malls.emptyTitle") (t "malls.emptyAdvice")}}</div>
{{end}}
{{end}}
