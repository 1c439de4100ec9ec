{{define "title"}}{{.Data.Name}}{{end}}

{{define "subtitle"}}{{.Data.Email}}{{end}}

{{define "back"}}{{template "backLink" link "/console/staff" (t "nav.staff")}}{{end}}

{{define "content"}}
{{$path := print "/console/staff/" .Data.ID}}
{{$isSelf := eq .Data.ID .Member.ID}}
<div class="columns">
  <form method="post" action="{{$path}}" class="card form">
    {{template "input" field .Form "name" "staff.name" | required}}
    {{if $isSelf}}
    <input type="hidden" name="role" value="{{.Data.Role}}">
    <p class="muted">{{t "staff.problem.own_account"}}</p>
    {{else}}
    {{template "staffAccessFields" .}}
    <p class="muted">{{t "staff.roleChangeNote"}}</p>
    {{end}}
    <div class="row"><button class="button primary">{{t "common.save"}}</button></div>
  </form>

  <section class="card stack">
    <div class="row spread"><h2>{{t "staff.access"}}</h2>{{template "staffStatus" .Data}}</div>
    {{if .Data.IsActive}}
    {{if .Data.Link.IsSent}}<p class="muted">{{t "staff.linkSent" "Time" (dateTime .Data.Link.ExpiresAt)}}</p>
    {{else if not .Data.Link.ExpiresAt.IsZero}}<p class="muted">{{t "staff.linkQueued"}}</p>
    {{else if not .Data.HasPassword}}<p class="muted">{{t "staff.invitationExpired"}}</p>{{end}}
    <form method="post" action="{{$path}}/link" class="stack">
      <button class="button">{{icon "mail"}}{{if .Data.HasPassword}}{{t "staff.sendReset"}}{{else}}{{t "staff.resendInvitation"}}{{end}}</button>
    </form>
    {{if not $isSelf}}
    <form method="post" action="{{$path}}/active" class="stack" data-confirm="{{t "staff.deactivateQuestion" "Name" .Data.Name}}">
      <button class="button danger" name="active" value="false">{{t "staff.deactivate"}}</button>
    </form>
    {{end}}
    {{else}}
    <p class="muted">{{t "staff.deactivatedNote"}}</p>
    <form method="post" action="{{$path}}/active" class="stack">
      <button class="button" name="active" value="true">{{t "staff.reactivate"}}</button>
    </form>
    {{end}}
    <a href="/console/audit?staff={{.Data.ID}}">{{t "staff.seeActivity"}}</a>
  </section>
</div>
{{end}}
