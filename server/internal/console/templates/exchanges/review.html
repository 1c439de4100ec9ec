{{define "back"}}{{template "backLink" link "/console/exchanges" (t "nav.exchanges")}}{{end}}
{{define "title"}}{{template "exchangeReward" .Data}}{{end}}
{{define "subtitle"}}{{template "exchangeResident" .Data}}{{end}}
{{define "actions"}}{{with .Data.Resident}}{{if not .IsRestricted}}<a class="button" href="/console/participants/{{.Profile.ID}}">{{icon "users"}}{{t "exchanges.openParticipant"}}</a>{{end}}{{end}}{{end}}

{{define "content"}}
{{$exchange := .Data.Exchange}}
{{with .Data.Resident}}{{if .IsRestricted}}
<div class="alert warning">{{icon "info"}}<p>{{t "exchanges.movedAway"}}</p></div>
{{else if .Profile.SuspendedAt}}
<div class="alert danger">{{icon "circle-alert"}}<p>{{t "exchanges.suspendedWarning"}}</p></div>
{{end}}{{end}}
<div class="columns">
  <div class="stack">
    <section class="card stack">
      <h2>{{t "exchanges.request"}}</h2>
      <dl class="facts">
        <dt>{{t "common.status"}}</dt><dd>{{template "exchangeStatus" $exchange.Status}}</dd>
        <dt>{{t "exchanges.points"}}</dt><dd>{{number $exchange.Points}}</dd>
        <dt>{{t "exchanges.requestedAt"}}</dt><dd>{{dateTime $exchange.CreatedAt}}</dd>
        {{with $exchange.ResolvedAt}}<dt>{{t "exchanges.resolvedAt"}}</dt><dd>{{dateTime .}}</dd>{{end}}
        {{with $exchange.RejectionReason}}<dt>{{t "exchanges.reason"}}</dt><dd class="prose">{{.}}</dd>{{end}}
      </dl>
    </section>
    {{if and .Data.Resident (not .Data.Resident.IsRestricted)}}{{template "evidence" .Data}}{{end}}
  </div>
  <div class="stack">
    {{if eq $exchange.Status "requested"}}{{template "decision" .}}{{end}}
    {{if eq $exchange.Status "fulfilled"}}
    <section class="card stack">
      <h2>{{t "exchanges.issuedCodes"}}</h2>
      <p class="muted">{{t "exchanges.viewIsLogged"}}</p>
      <a class="button" href="/console/exchanges/{{$exchange.ID}}/codes">{{icon "eye"}}{{t "exchanges.showCodes"}}</a>
    </section>
    {{end}}
  </div>
</div>
{{end}}

{{define "evidence"}}
{{$uploads := .Resident.Uploads}}
<section class="card">
  <h2>{{t "exchanges.howEarned" "Year" .Exchange.FiscalYear}}</h2>
  <table>
    <tbody>
      {{range .Resident.PointsByKind}}<tr><td>{{t (print "participants.kind." .Kind)}}</td><td class="numeric">{{number .Points}}</td></tr>{{end}}
    </tbody>
  </table>
</section>
<section class="card stack">
  <h2>{{t "exchanges.account"}}</h2>
  <dl class="facts">
    <dt>{{t "exchanges.accountAge"}}</dt>
    <dd>{{t "exchanges.days" "Count" .Resident.AccountAgeDays}} <span class="muted">({{day .Resident.Profile.CreatedAt}})</span></dd>
    <dt>{{t "exchanges.daysWithSteps"}}</dt>
    <dd>{{t "exchanges.days" "Count" $uploads.DayCount}} <span class="muted">({{t "exchanges.averageSteps" "Count" $uploads.AverageSteps}})</span></dd>
    <dt>{{t "exchanges.lateUploads" "Count" .LateUploadDays}}</dt>
    <dd>{{if $uploads.LateDayCount}}<span class="badge warning">{{t "exchanges.days" "Count" $uploads.LateDayCount}} · {{t "participants.pointCount" "Count" $uploads.LatePoints}}</span>{{else}}{{t "exchanges.none"}}{{end}}</dd>
    <dt>{{t "exchanges.highDays" "Count" .HighStepCount}}</dt>
    <dd>{{with $uploads.HighDayCount}}<span class="badge warning">{{t "exchanges.days" "Count" .}}</span>{{else}}{{t "exchanges.none"}}{{end}}</dd>
    <dt>{{t "exchanges.transfers"}}</dt>
    <dd>{{range .Resident.Transfers}}<div>{{dateTime .CreatedAt}} <span class="muted">({{t (print "exchanges.transferKind." .Kind)}})</span></div>{{else}}{{t "exchanges.none"}}{{end}}</dd>
  </dl>
</section>
{{end}}

{{define "decision"}}
{{$exchange := .Data.Exchange}}
{{if not .Data.Resident.Profile.SuspendedAt}}
<form method="post" action="/console/exchanges/{{$exchange.ID}}/fulfil" class="card stack" data-confirm="{{t "exchanges.confirmFulfil"}}">
  <h2>{{t "exchanges.fulfil"}}</h2>
  <p class="muted">{{t "exchanges.inStock" "Count" .Data.AvailableCount}}</p>
  <button class="button primary"{{if lt .Data.AvailableCount $exchange.Units}} disabled{{end}}>{{icon "ticket"}}{{t "exchanges.fulfilFromStock"}}</button>
  <a class="button" href="/console/exchanges/typed-codes?ids={{$exchange.ID}}">{{icon "keyboard"}}{{t "exchanges.typeCodes"}}</a>
</form>
{{end}}
<form method="post" action="/console/exchanges/{{$exchange.ID}}/reject" class="card stack">
  <h2>{{t "exchanges.reject"}}</h2>
  {{template "textarea" field $.Form "reason" "exchanges.reason" | required | hint (t "exchanges.reasonHint")}}
  {{if .Data.IsRefundExpired}}
  <div class="alert warning">{{icon "triangle-alert"}}<p>{{t "exchanges.expiredWarning" "Year" $exchange.FiscalYear}}</p></div>
  {{template "checkbox" field $.Form "acceptsExpiredRefund" "exchanges.acceptExpired" | required}}
  {{end}}
  <button class="button danger" data-confirm="{{t "exchanges.confirmReject"}}">{{t "exchanges.rejectAndRefund"}}</button>
</form>
{{end}}
