{{define "back"}}{{template "backLink" link "/console/gift-codes" (t "nav.giftCodes")}}{{end}}
{{define "title"}}{{t "giftCodes.import"}}{{end}}
{{define "subtitle"}}{{t "giftCodes.importSubtitle"}}{{end}}

{{define "content"}}
{{template "csvFaults" .Data.Faults}}
<div class="columns">
  <form method="post" action="/console/gift-codes/import" enctype="multipart/form-data" class="card form">
    {{template "select" field $.Form "optionId" "exchanges.reward" | options .Data.Options | required}}
    {{template "input" field $.Form "batchName" "giftCodes.batchName" | required | hint (t "giftCodes.batchNameHint")}}
    {{template "input" field $.Form "expiresOn" "giftCodes.optionalExpiry" | type "date" | hint (t "giftCodes.expiryHint")}}
    {{template "csvFields" $.Form}}
    <div class="row"><button class="button primary">{{t "giftCodes.preview"}}</button></div>
  </form>
  <aside class="card stack">
    <h2>{{t "giftCodes.formatTitle"}}</h2>
    <p>{{t "giftCodes.format"}}</p>
    <pre class="gift-code-sample">{{t "giftCodes.sampleHeader"}}
7KQ2-M9XA-44HT,2028-03-31
0012-3456-7890,2028-03-31</pre>
    <p class="muted">{{t "giftCodes.formatAdvice"}}</p>
  </aside>
</div>
{{end}}
