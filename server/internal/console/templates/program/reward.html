{{define "title"}}{{with .Data}}{{localize .Name}}{{else}}{{t "program.addReward"}}{{end}}{{end}}

{{define "back"}}{{template "backLink" link "/console/program/rewards" (t "program.rewards")}}{{end}}

{{define "content"}}
<form method="post" action="/console/program/rewards/{{with .Data}}{{.ID}}{{else}}new{{end}}" class="card form narrow">
  {{template "localized" field .Form "name" "program.rewardName" | hint (t "program.languagesHint")}}
  {{if .Data}}
  <p class="muted">{{t "program.rewardEditNote"}}</p>
  {{else}}
  {{template "radios" field .Form "kind" "program.kind" | option "gift_code" (t "program.kind.gift_code") | option "voucher" (t "program.kind.voucher") | hint (t "program.kindHint")}}
  {{end}}
  {{template "localized" field .Form "instructions" "program.instructions" | rows 5 | hint (t "program.instructionsHint")}}
  <div class="row"><button class="button primary">{{t "common.save"}}</button></div>
</form>
{{end}}
