{{define "participantControls"}}
{{$path := print "/console/participants/" .Data.Profile.ID}}
<form method="post" action="{{$path}}/correct" class="card stack" data-confirm="{{t "participants.confirmCorrection"}}">
  <h2>{{t "participants.correct"}}</h2>
  <input type="hidden" name="correctionKey" value="{{.Data.CorrectionKey}}">
  {{template "input" field $.Form "amount" "participants.amount" | required | hint (t "participants.amountHint")}}
  {{template "input" field $.Form "reason" "exchanges.reason" | required | hint (t "participants.reasonHint")}}
  <button class="button primary">{{t "participants.saveCorrection"}}</button>
</form>

{{if .Data.Profile.SuspendedAt}}
<form method="post" action="{{$path}}/reinstate" class="card stack">
  <h2>{{t "participants.suspension"}}</h2>
  <p class="muted">{{t "participants.reinstateHint"}}</p>
  <button class="button" data-confirm="{{t "participants.confirmReinstate"}}">{{t "participants.reinstate"}}</button>
</form>
{{else}}
<form method="post" action="{{$path}}/suspend" class="card stack">
  <h2>{{t "participants.suspension"}}</h2>
  {{$reason := field $.Form "suspensionReason" "participants.suspensionReason" | required | option "" (t "participants.choose") | hint (t "participants.suspendHint")}}
  {{range .Data.SuspensionReasons}}{{$reason = $reason | option . (t (print "participants.suspensionReason." .))}}{{end}}
  {{template "select" $reason}}
  <button class="button danger" data-confirm="{{t "participants.confirmSuspend"}}">{{t "participants.suspend"}}</button>
</form>
{{end}}

{{with .Data.OtherMunicipality}}
{{$name := $.MunicipalityName .}}
<form method="post" action="{{$path}}/move" class="card stack">
  <h2>{{t "participants.moveTitle"}}</h2>
  {{template "select" field $.Form "districtId" "participants.newDistrict" | required | option "" (t "participants.choose") | options $.Data.OtherDistricts | hint (t "participants.moveHint")}}
  <button class="button" data-confirm="{{t "participants.confirmMove" "Name" $name}}">{{t "participants.move" "Name" $name}}</button>
</form>
{{end}}
{{end}}
