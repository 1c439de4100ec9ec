{{define "checkupBackLink"}}{{template "backLink" link "/console/checkups" (t "nav.checkups")}}{{end}}

{{define "checkupKind"}}{{t (print "checkups.kind." .)}}{{end}}
