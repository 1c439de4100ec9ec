{{define "back"}}{{template "backLink" link (print "/console/exchanges/" .Data.Exchange.ID) (localize .Data.RewardOption.Name)}}{{end}}
{{define "title"}}{{t "exchanges.issuedCodes"}}{{end}}
{{define "subtitle"}}{{template "exchangeResident" .Data}}{{end}}

{{define "content"}}
<section class="card narrow">
  <ul class="list">
    {{range .Data.Codes}}
    <li class="list-row">
      <span class="tile">{{icon "ticket"}}</span>
      <div><code class="gift-code">{{.Value}}</code><small class="muted">{{t "giftCodes.expiry"}}: {{with .ExpiresOn}}{{date .}}{{else}}{{t "exchanges.none"}}{{end}}</small></div>
    </li>
    {{else}}
    <li class="muted">{{t "exchanges.noCodes"}}</li>
    {{end}}
  </ul>
</section>
{{if and .Data.Codes .Data.Resident (.Can "manager")}}
<form method="post" action="/console/exchanges/{{.Data.Exchange.ID}}/codes" class="card form narrow code-fields">
  <h2>{{t "exchanges.replaceTitle"}}</h2>
  {{template "radios" field $.Form "codeId" "exchanges.faultyCode" | options .Data.Choices | required}}
  {{template "input" field $.Form .Data.ReplacementField "exchanges.newCode" | hint (t "exchanges.newCodeHint")}}
  {{template "input" field $.Form "expiresOn" "giftCodes.optionalExpiry" | type "date"}}
  <div class="row"><button class="button danger" data-confirm="{{t "exchanges.confirmReplace"}}">{{t "exchanges.replace"}}</button></div>
</form>
{{end}}
{{end}}
