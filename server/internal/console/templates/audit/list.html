{{define "title"}}{{t "nav.audit"}}{{end}}

{{define "subtitle"}}{{t "audit.subtitle"}}{{end}}

{{define "content"}}
<form method="get" action="/console/audit" class="card stack no-print">
  <div class="grid audit-filters">
    {{template "select" field .Form "staff" "audit.staff" | option "" (t "common.all") | options .Data.Staff}}
    {{template "select" field .Form "action" "audit.actionLabel" | option "" (t "common.all") | options .Data.Actions}}
    {{template "input" field .Form "participant" "audit.participantNumber" | inputMode "numeric"}}
    {{template "input" field .Form "from" "audit.from" | type "date"}}
    {{template "input" field .Form "to" "audit.to" | type "date"}}
  </div>
  <div class="row">
    <button class="button">{{icon "search"}}{{t "audit.apply"}}</button>
    {{if .Form.Values}}<a class="button quiet" href="/console/audit">{{t "audit.clear"}}</a>{{end}}
  </div>
</form>

<section class="card">
  {{with .Data.Page.Rows}}
  <div class="table-scroll">
    <table>
      <thead>
        <tr><th>{{t "audit.time"}}</th><th>{{t "audit.staff"}}</th><th>{{t "audit.actionLabel"}}</th><th>{{t "audit.participantNumber"}}</th></tr>
      </thead>
      <tbody>
        {{range .}}
        <tr>
          <td class="nowrap">{{dateTime .CreatedAt}}</td>
          <td>{{.StaffName}}<small>{{.StaffEmail}}</small></td>
          <td title="{{.TargetID}}">
            <strong>{{$.Data.ActionLabel .Action}}</strong>
            {{if not .Municipality}}<span class="badge neutral">{{t "audit.programWide"}}</span>{{end}}
            <small class="prose">{{.Detail}}</small>
          </td>
          <td class="nowrap">{{if .ProfileID}}<a href="/console/participants/{{.ProfileID}}">{{participantNumber .ParticipantNumber}}</a>{{end}}</td>
        </tr>
        {{end}}
      </tbody>
    </table>
  </div>
  {{else}}
  {{if .Form.Values}}{{template "empty" empty "search" (t "common.noMatches") (t "common.noMatchesAdvice")}}
  {{else}}{{template "empty" empty "scroll-text" (t "audit.empty") (t "audit.emptyAdvice")}}{{end}}
  {{end}}
  {{template "pager" .Data.Page}}
</section>
{{end}}
