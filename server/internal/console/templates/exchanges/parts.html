{{define "exchangeStatus" -}}
<span class="badge {{if eq . "requested"}}warning{{else if eq . "fulfilled"}}success{{else if eq . "rejected"}}danger{{else}}neutral{{end}}">{{t (print "exchanges.status." .)}}</span>
{{- end}}

{{define "exchangeReward"}}{{localize .RewardOption.Name}} × {{.Exchange.Units}}{{end}}

{{define "exchangeResident"}}{{with .Resident}}{{.Profile.Nickname}} · {{participantNumber .Profile.ParticipantNumber}}{{else}}{{t "exchanges.deletedAccount"}}{{end}}{{end}}
