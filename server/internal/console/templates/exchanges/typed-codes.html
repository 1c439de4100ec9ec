{{define "back"}}{{template "backLink" link "/console/exchanges" (t "nav.exchanges")}}{{end}}
{{define "title"}}{{t "exchanges.typeCodes"}}{{end}}
{{define "subtitle"}}{{t "exchanges.typeCodesHint"}}{{end}}

{{define "content"}}
{{if .Data}}
<form method="post" action="/console/exchanges/typed-codes" class="card form narrow" data-confirm="{{t "exchanges.confirmTyped"}}">
  {{range .Data}}
  <fieldset class="field code-fields">
    <legend>{{template "exchangeResident" .}} <span class="muted">{{template "exchangeReward" .}}</span></legend>
    <input type="hidden" name="ids" value="{{.Exchange.ID}}">
    {{$labelID := print "exchanges.codeLabel." .RewardOption.Kind}}
    {{range .Fields}}{{template "input" field $.Form . $labelID | required}}{{end}}
  </fieldset>
  {{end}}
  {{template "input" field $.Form "expiresOn" "giftCodes.optionalExpiry" | type "date"}}
  <div class="row"><button class="button primary">{{t "exchanges.fulfil"}}</button></div>
</form>
{{else}}
<div class="card">{{template "empty" empty "circle-check" (t "exchanges.emptyTitle") (t "exchanges.alreadyHandled")}}</div>
{{end}}
{{end}}
