{{define "back"}}{{template "backLink" link "/console/participants" (t "nav.participants")}}{{end}}
{{define "title"}}{{.Data.Profile.Nickname}}{{end}}
{{define "subtitle"}}{{participantNumber .Data.Profile.ParticipantNumber}} · {{.MunicipalityName .Data.Profile.Municipality}} · {{localize .Data.DistrictName}}{{end}}
{{define "actions"}}
<a class="button" href="/console/exchanges?q={{.Data.Profile.ParticipantNumber}}">{{icon "gift"}}{{t "nav.exchanges"}}</a>
<form method="post" action="/console/participants/{{.Data.Profile.ID}}/reset-nickname">
  <button class="button" data-confirm="{{t "participants.confirmReset"}}">{{t "participants.resetNickname"}}</button>
</form>
{{end}}

{{define "content"}}
{{with .Data.Profile.SuspendedAt}}<div class="alert danger">{{icon "circle-alert"}}<p>{{t "participants.suspendedSince" "Time" (dateTime .)}}</p></div>{{end}}
<div class="grid">
  <div class="card stat"><span>{{t "participants.balance"}}</span><strong id="balance">{{number .Data.Points.Balance}}</strong><span>{{t "participants.fiscalYear" "Year" .Data.Points.FiscalYear}}</span></div>
  {{range $index, $year := .Data.Points.EarlierYears}}{{if eq $index 0}}
  <div class="card stat"><span>{{t "participants.expiredPoints"}}</span><strong>{{number .Balance}}</strong><span>{{t "participants.fiscalYear" "Year" .FiscalYear}}</span></div>
  {{end}}{{end}}
  <div class="card stat"><span>{{t "participants.registeredOn"}}</span><strong>{{day .Data.Profile.CreatedAt}}</strong></div>
</div>
{{if .Can "manager"}}
<div class="columns">{{template "participantLedger" .Data}}<div class="stack">{{template "participantControls" .}}</div></div>
{{else}}
{{template "participantLedger" .Data}}
{{end}}
{{end}}

{{define "participantLedger"}}
<section class="card">
  <h2>{{t "participants.ledger"}}</h2>
  {{if .Page.Rows}}
  <div class="table-scroll">
    <table>
      <thead>
        <tr>
          <th scope="col">{{t "participants.date"}}</th>
          <th scope="col">{{t "participants.entry"}}</th>
          <th scope="col">{{t "common.status"}}</th>
          <th scope="col" class="numeric">{{t "exchanges.points"}}</th>
        </tr>
      </thead>
      <tbody>
        {{range .Page.Rows}}
        <tr>
          <td class="nowrap">{{date .OccurredOn}}</td>
          <td>
            {{if eq .Kind "exchange"}}<a href="/console/exchanges/{{.RefID}}">{{if gt .Amount 0}}{{t "participants.refund"}}{{else}}{{t "participants.kind.exchange"}}{{end}}</a>
            {{else}}{{t (print "participants.kind." .Kind)}}{{end}}
            {{with .Note}}<small class="muted">{{.}}</small>{{end}}
          </td>
          <td>
            {{if ne .Status "confirmed"}}<span class="badge {{if eq .Status "pending"}}warning{{else}}neutral{{end}}">{{t (print "participants.status." .Status)}}</span>
            {{else if and (lt .FiscalYear $.Points.FiscalYear) (gt .Amount 0)}}<span class="badge neutral">{{t "participants.status.expired"}}</span>
            {{else}}<span class="muted">{{t "participants.status.confirmed"}}</span>{{end}}
          </td>
          <td class="numeric">{{if gt .Amount 0}}+{{end}}{{number .Amount}}</td>
        </tr>
        {{end}}
      </tbody>
    </table>
  </div>
  {{else}}
  {{template "empty" empty "scroll-text" (t "participants.noEntries") (t "participants.noEntriesAdvice")}}
  {{end}}
  {{template "pager" .Page}}
</section>
{{end}}
