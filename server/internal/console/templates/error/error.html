{{define "title"}}
{{- if eq .Data.Code "not_found"}}{{t "error.notFound"}}
{{- else if eq .Data.Code "forbidden"}}{{t "error.forbidden"}}
{{- else}}{{t "error.failed"}}{{end -}}
{{end}}

{{define "content"}}
<div class="card empty">
  <span class="tile warning">{{icon "triangle-alert"}}</span>
  <p role="alert">{{.Data.Message}}</p>
  <a class="button" href="{{.Data.BackURL}}">{{t "common.goBack"}}</a>
</div>
{{end}}
