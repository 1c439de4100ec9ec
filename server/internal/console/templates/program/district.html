{{define "title"}}{{localize .Data.Name}}{{end}}

{{define "back"}}{{template "backLink" link "/console/program/districts" (t "program.districts")}}{{end}}

{{define "content"}}
<form method="post" action="/console/program/districts/{{.Data.ID}}" class="card form narrow">
  {{template "localized" field .Form "name" "program.districtName" | hint (t "program.languagesHint")}}
  <div class="row"><button class="button primary">{{t "common.save"}}</button></div>
</form>
{{end}}
