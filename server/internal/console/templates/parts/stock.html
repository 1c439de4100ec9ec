{{/* Takes a list of exchange.Stock. */}}
{{define "lowStockWarnings"}}
{{range .}}{{if .IsLow}}
<div class="alert warning">
  {{icon "triangle-alert"}}
  <p>
    {{t "giftCodes.lowWarning" "Name" (localize .RewardOption.Name) "Count" .AvailableCount "Waiting" (number .WaitingUnits)}}
    <a href="/console/gift-codes/import?optionId={{.RewardOption.ID}}">{{t "giftCodes.import"}}</a>
  </p>
</div>
{{end}}{{end}}
{{end}}
