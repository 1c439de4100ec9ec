{{define "title"}}{{t "nav.exchanges"}}{{end}}
{{define "subtitle"}}{{if .Data.CanSelect}}{{t "exchanges.subtitle"}}{{else}}{{t "exchanges.newestFirst"}}{{end}}{{end}}

{{define "content"}}
{{$filter := .Data.Filter}}
{{template "lowStockWarnings" .Data.Stocks}}
<nav class="tabs" aria-label="{{t "common.status"}}">
  {{range .Data.Statuses}}
  <a href="/console/exchanges?status={{.}}"{{if and (eq . $filter.Status) (not $filter.ParticipantNumber)}} aria-current="page"{{end}}>{{t (print "exchanges.status." .)}}</a>
  {{end}}
</nav>
<form method="get" action="/console/exchanges" class="filters">
  <input type="hidden" name="status" value="{{$filter.Status}}">
  {{template "search" field $.Form "q" "exchanges.search"}}
  {{if gt (len .Data.Options) 1}}{{template "select" field $.Form "option" "exchanges.reward" | option "" (t "common.all") | options .Data.Options}}{{end}}
  <button class="button">{{t "common.search"}}</button>
</form>

<form method="post" action="/console/exchanges/fulfil" class="card stack">
  {{if .Data.Page.Rows}}
  {{if .Data.CanSelect}}
  <input type="hidden" name="option" value="{{$filter.OptionID}}">
  <div class="row spread">
    <div class="row">
      <button class="button primary" data-requires-selection data-confirm="{{t "exchanges.confirmBulk"}}">{{icon "ticket"}}{{t "exchanges.fulfilFromStock"}}</button>
      <button class="button" data-requires-selection formmethod="get" formaction="/console/exchanges/typed-codes">{{icon "keyboard"}}{{t "exchanges.typeCodes"}}</button>
    </div>
    <p class="muted">{{range .Data.Stocks}}{{if .HasBatch}}<small class="stock-note">{{localize .RewardOption.Name}}: {{t "exchanges.inStock" "Count" .AvailableCount}}</small>{{end}}{{end}}</p>
  </div>
  {{end}}
  <div class="table-scroll">
    <table>
      <thead>
        <tr>
          {{if .Data.CanSelect}}<th class="cell-select">{{template "selectAll"}}</th>{{end}}
          <th scope="col">{{t "exchanges.participant"}}</th>
          <th scope="col">{{t "exchanges.reward"}}</th>
          <th scope="col" class="numeric">{{t "exchanges.points"}}</th>
          <th scope="col">{{t "exchanges.requestedAt"}}</th>
          <th scope="col">{{t "common.status"}}</th>
          <th scope="col"><span class="visually-hidden">{{t "common.actions"}}</span></th>
        </tr>
      </thead>
      <tbody>
        {{range .Data.Page.Rows}}
        <tr>
          {{if $.Data.CanSelect}}
          <td>{{if not .SuspendedAt}}<input type="checkbox" name="ids" value="{{.Exchange.ID}}" data-select-row aria-label="{{.Nickname}}"{{if $.Data.IsSelected .Exchange.ID}} checked{{end}}>{{end}}</td>
          {{end}}
          <th scope="row" class="cell-name">{{if .Nickname}}{{.Nickname}}<small class="muted">{{participantNumber .ParticipantNumber}}</small>{{else}}<span class="muted">{{t "exchanges.deletedAccount"}}</span>{{end}}</th>
          <td class="cell-name">{{template "exchangeReward" .}}</td>
          <td class="numeric">{{number .Exchange.Points}}</td>
          <td class="nowrap">{{dateTime .Exchange.CreatedAt}}</td>
          <td>{{template "exchangeStatus" .Exchange.Status}}{{if .SuspendedAt}} <span class="badge danger">{{t "participants.suspended"}}</span>{{end}}</td>
          <td class="cell-actions"><a class="button small" href="/console/exchanges/{{.Exchange.ID}}">{{t "exchanges.review"}}</a></td>
        </tr>
        {{end}}
      </tbody>
    </table>
  </div>
  {{else if and .Data.CanSelect (not $filter.OptionID)}}
  {{template "empty" empty "circle-check" (t "exchanges.emptyTitle") (t "exchanges.emptyAdvice")}}
  {{else}}
  {{template "empty" empty "search" (t "common.noMatches") (t "exchanges.noMatchesAdvice")}}
  {{end}}
  {{template "pager" .Data.Page}}
</form>
{{end}}
