{{define "content"}}
{{template "programTabs" "details"}}
<form method="post" action="/console/program" class="card form narrow">
  {{template "localized" field .Form "name" "program.municipalityName" | hint (t "program.languagesHint")}}
  <div>
    <h2>{{t "program.contact"}}</h2>
    <p class="muted">{{t "program.contactAdvice"}}</p>
  </div>
  <div class="field-pair">
    {{template "input" field .Form "contactPhone" "program.phone" | type "tel"}}
    {{template "input" field .Form "contactEmail" "common.email" | inputMode "email"}}
  </div>
  {{template "localized" field .Form "contactHours" "program.hours"}}
  <div class="row"><button class="button primary">{{t "common.save"}}</button></div>
</form>
{{end}}
