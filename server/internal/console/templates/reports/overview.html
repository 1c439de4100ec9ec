{{define "title"}}{{t "nav.overview"}}{{end}}
{{define "subtitle"}}{{template "reportFreshness" .Data.RefreshedAt}}{{end}}
{{define "actions"}}{{template "reportActions" .}}{{end}}

{{define "content"}}
{{with .Data}}
{{$tense := "current"}}{{if .IsEnded}}{{$tense = "ended"}}{{end}}
<div class="grid">
  <div class="card stat">
    <span>{{t "reports.participants"}}</span>
    <strong>{{number .ParticipantCount}}</strong>
    <span>{{t (print "overview.newCount." $tense) "Number" (number .NewCount)}}</span>
  </div>
  <div class="card stat">
    <span>{{t (print "overview.active." $tense)}}</span>
    <strong>{{number .ActiveCount}}</strong>
    <span>{{t "overview.activeShare" "Percent" .GetActivePercent}}</span>
  </div>
  <div class="card stat">
    <span>{{t (print "overview.averageSteps." $tense)}}</span>
    {{if .GetAverageSteps 0}}
    <strong>{{number (.GetAverageSteps 0)}}</strong>
    {{if .GetAverageSteps 1}}
    {{$change := number .GetAverageStepsChange}}{{if ge .GetAverageStepsChange 0}}{{$change = print "+" $change}}{{end}}
    <span>{{t "overview.stepsChange" "Number" $change}}</span>
    {{end}}
    {{else}}
    <strong>–</strong><span>{{t "overview.tooFewWalkers"}}</span>
    {{end}}
  </div>
  <div class="card stat">
    <span>{{t (print "overview.unspent." $tense)}}</span>
    <strong>{{number .Points.GetNet}}</strong>
    <span>{{t (print "overview.expiry." $tense)}}</span>
  </div>
</div>

<div class="columns overview-columns">
  <section class="card">
    <h2>{{t "reports.averageSteps"}}</h2>
    {{if .Chart.Bars}}{{template "stepChart" .Chart}}{{else}}{{template "empty" empty "chart-column" (t "overview.noStepsTitle") (t "overview.noStepsAdvice")}}{{end}}
  </section>
  <section class="card">
    <h2>{{t "overview.attention"}}</h2>
    {{template "attentionList" .}}
  </section>
</div>

{{with .OldestExchanges}}
<section class="card">
  <h2>{{t "overview.oldestExchanges"}}</h2>
  <div class="table-scroll">
    <table class="nowrap">
      <tbody>
        {{range .}}
        <tr>
          <th scope="row">{{.Nickname}}</th>
          <td>{{participantNumber .ParticipantNumber}}</td>
          <td>{{localize .RewardOption.Name}} × {{.Exchange.Units}}</td>
          <td>{{dateTime .Exchange.CreatedAt}}</td>
          <td class="cell-actions">
            <span class="badge warning">{{t "exchanges.status.requested"}}</span>
            <a class="button small" href="/console/exchanges/{{.Exchange.ID}}">{{t "exchanges.review"}}</a>
          </td>
        </tr>
        {{end}}
      </tbody>
    </table>
  </div>
</section>
{{end}}

<section class="card stack">
  <div class="row spread">
    <h2>{{t "overview.points"}}</h2>
    <a class="button small no-print" href="/console/reports?period={{.Period}}">{{t "overview.openReport"}}</a>
  </div>
  <div class="grid">
    <div class="stat"><span>{{t "reports.points.issued"}}</span><strong>{{number .Points.Issued}}</strong></div>
    <div class="stat"><span>{{t "reports.points.spent"}}</span><strong>{{number .Points.Spent}}</strong></div>
    <div class="stat"><span>{{t "reports.points.refunded"}}</span><strong>{{number .Points.Refunded}}</strong></div>
    <div class="stat"><span>{{t "reports.points.voided"}}</span><strong>{{number .Points.Voided}}</strong></div>
  </div>
</section>
{{end}}
{{end}}

{{define "stepChart"}}
<div class="step-chart">
  <div class="step-chart-axis" aria-hidden="true">{{range .Ticks}}<span>{{number .}}</span>{{end}}</div>
  <ol>
    {{range .Bars}}
    {{$summary := t "overview.tooFewWalkers"}}{{with .Average}}{{$summary = t "overview.steps" "Number" (number .)}}{{end}}
    <li title="{{$summary}}">
      <svg aria-hidden="true"><rect y="{{printf "%.1f" .TopPercent}}%" width="100%" height="200%" rx="5"/></svg>
      <span>{{t "overview.shortMonth" "Name" (.Month.Format "Jan") "Number" (.Month.Format "1")}}</span>
      <span class="visually-hidden">{{$summary}}</span>
    </li>
    {{end}}
  </ol>
</div>
{{end}}

{{define "attentionList"}}
{{if or .WaitingExchanges.Count .PendingCheckups.Count .LowStock}}
<div class="list">
  {{with .WaitingExchanges}}{{if .Count}}
  <a class="list-row" href="/console/exchanges">
    <span class="tile">{{icon "gift"}}</span>
    <div>{{t "overview.exchangesWaiting" "Count" .Count}}<small>{{template "queueAge" .OldestAgeDays}}</small></div>
    {{icon "chevron-right"}}
  </a>
  {{end}}{{end}}
  {{with .PendingCheckups}}{{if .Count}}
  <a class="list-row" href="/console/checkups">
    <span class="tile">{{icon "stethoscope"}}</span>
    <div>{{t "overview.checkupsPending" "Count" .Count}}<small>{{template "queueAge" .OldestAgeDays}}</small></div>
    {{icon "chevron-right"}}
  </a>
  {{end}}{{end}}
  {{range .LowStock}}
  <a class="list-row" href="/console/gift-codes">
    <span class="tile">{{icon "ticket"}}</span>
    <div>{{t "overview.codesLeft" "Count" .AvailableCount}}<small>{{localize .RewardOption.Name}}</small></div>
    {{icon "chevron-right"}}
  </a>
  {{end}}
</div>
{{else}}
{{template "empty" empty "circle-check" (t "overview.nothingWaitsTitle") (t "overview.nothingWaitsAdvice")}}
{{end}}
{{end}}

{{define "queueAge"}}{{if le . 0}}{{t "overview.oldestToday"}}{{else}}{{t "overview.oldestDays" "Count" .}}{{end}}{{end}}
