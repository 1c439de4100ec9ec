{{define "title"}}{{t "staff.invite"}}{{end}}

{{define "back"}}{{template "backLink" link "/console/staff" (t "nav.staff")}}{{end}}

{{define "content"}}
<form method="post" action="/console/staff/new" class="card form narrow">
  {{template "input" field .Form "name" "staff.name" | required | autofocus}}
  {{template "input" field .Form "email" "common.email" | inputMode "email" | required | hint (t "staff.emailHint")}}
  {{template "staffAccessFields" .}}
  <div class="row"><button class="button primary">{{icon "mail"}}{{t "staff.sendInvitation"}}</button></div>
</form>
{{end}}
