{{define "title"}}{{t "nav.giftCodes"}}{{end}}
{{define "subtitle"}}{{t "giftCodes.subtitle" "Count" .Data.MinValidityDays}}{{end}}
{{define "actions"}}<a class="button primary" href="/console/gift-codes/import">{{icon "upload"}}{{t "giftCodes.import"}}</a>{{end}}

{{define "content"}}
{{template "lowStockWarnings" .Data.Stocks}}
<div class="grid">
  {{range .Data.Stocks}}
  <div class="card stat">
    <span>{{localize .RewardOption.Name}}</span>
    <strong>{{number .AvailableCount}}</strong>
    <span>{{t "giftCodes.waiting" "Count" .WaitingUnits}}</span>
  </div>
  {{end}}
</div>
<section class="card">
  {{if .Data.Page.Rows}}
  <h2>{{t "giftCodes.batches"}}</h2>
  <div class="table-scroll">
    <table>
      <thead>
        <tr>
          <th scope="col">{{t "giftCodes.batchName"}}</th>
          <th scope="col">{{t "giftCodes.importedAt"}}</th>
          <th scope="col" class="numeric">{{t "giftCodes.codeCount"}}</th>
          <th scope="col" class="numeric">{{t "giftCodes.available"}}</th>
          <th scope="col" class="numeric">{{t "giftCodes.expired"}}</th>
          <th scope="col"><span class="visually-hidden">{{t "common.actions"}}</span></th>
        </tr>
      </thead>
      <tbody>
        {{range .Data.Page.Rows}}
        <tr>
          <th scope="row" class="cell-name">{{.GiftCodeBatch.Name}}<small class="muted">{{localize .OptionName}}</small></th>
          <td class="nowrap">{{dateTime .GiftCodeBatch.CreatedAt}}</td>
          <td class="numeric">{{number .GiftCodeBatch.CodeCount}}</td>
          <td class="numeric">{{number .AvailableCount}}</td>
          <td class="numeric">{{number .ExpiredCount}}</td>
          <td class="cell-actions">
            {{if and .AvailableCount ($.Can "manager")}}
            <form method="post" action="/console/gift-codes/{{.GiftCodeBatch.ID}}/withdraw">
              <button class="button small danger" data-confirm="{{t "giftCodes.confirmWithdraw" "Name" .GiftCodeBatch.Name}}">{{t "giftCodes.withdraw"}}</button>
            </form>
            {{end}}
          </td>
        </tr>
        {{end}}
      </tbody>
    </table>
  </div>
  {{else}}
  {{template "empty" empty "ticket" (t "giftCodes.emptyTitle") (t "giftCodes.emptyAdvice")}}
  {{end}}
  {{template "pager" .Data.Page}}
</section>
{{end}}
