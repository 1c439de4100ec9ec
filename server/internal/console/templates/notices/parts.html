{{/* Takes a notice's status. */}}
{{define "noticeStatus" -}}
<span class="badge {{if eq . "published"}}success{{else if eq . "scheduled"}}warning{{else if eq . "withdrawn"}}danger{{else}}neutral{{end}}">{{t (print "notices.status." .)}}</span>
{{- end}}
