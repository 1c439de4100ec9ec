{{define "back"}}{{template "backLink" link "/console/gift-codes" (t "nav.giftCodes")}}{{end}}
{{define "title"}}{{t "giftCodes.previewTitle"}}{{end}}
{{define "subtitle"}}{{t "giftCodes.previewSubtitle"}}{{end}}

{{define "content"}}
{{if gt .Data.LengthCount 1}}<div class="alert warning narrow">{{icon "triangle-alert"}}<p>{{t "giftCodes.mixedLengths"}}</p></div>{{end}}
<form method="post" action="/console/gift-codes" class="card stack narrow">
  <input type="hidden" name="token" value="{{.Data.Token}}">
  <dl class="facts">
    <dt>{{t "exchanges.reward"}}</dt><dd>{{localize .Data.Option.Name}}</dd>
    <dt>{{t "giftCodes.batchName"}}</dt><dd>{{.Data.Name}}</dd>
    <dt>{{t "giftCodes.codeCount"}}</dt><dd>{{number (len .Data.Codes)}}</dd>
    <dt>{{t "giftCodes.withoutExpiry"}}</dt><dd>{{number .Data.WithoutExpiryCount}}</dd>
  </dl>
  <table>
    <thead><tr><th scope="col">{{t "csv.row"}}</th><th scope="col">{{t "exchanges.codeLabel.gift_code"}}</th><th scope="col">{{t "giftCodes.expiry"}}</th></tr></thead>
    <tbody>
      {{range .Data.Samples}}
      <tr><td class="muted">{{.Row}}</td><td><code class="gift-code">{{.Value}}</code></td><td>{{with .ExpiresOn}}{{date .}}{{else}}{{t "exchanges.none"}}{{end}}</td></tr>
      {{end}}
    </tbody>
  </table>
  <p class="muted">{{t "giftCodes.sampleNote"}}</p>
  <div class="row">
    <button class="button primary">{{t "giftCodes.importCount" "Count" (len .Data.Codes)}}</button>
    <a class="button quiet" href="/console/gift-codes">{{t "common.cancel"}}</a>
  </div>
</form>
{{end}}
