{{define "title"}}{{t "checkups.import"}}{{end}}

{{define "back"}}{{template "checkupBackLink"}}{{end}}

{{define "content"}}
{{template "csvFaults" .Data.Faults}}
<div class="columns even">
  <form method="post" action="/console/checkups/import" enctype="multipart/form-data" class="card form">
    {{template "csvFileFields" field .Form "file" "csv.file" | hint (t "checkups.fileHint" "Count" .Data.MaxRowCount)}}
    {{template "select" field .Form "defaultKind" "checkups.defaultKind" | option "" (t "checkups.noDefaultKind") | option "checkup" (t "checkups.kind.checkup") | option "body_comp" (t "checkups.kind.body_comp")}}
    <div class="row"><button class="button primary">{{t "checkups.preview"}}</button></div>
  </form>
  <section class="card stack">
    <h2>{{t "checkups.columns"}}</h2>
    <dl class="facts">
      <dt><code>participant_number</code></dt><dd>{{t "checkups.column.number"}}</dd>
      <dt><code>kind</code></dt><dd>{{t "checkups.column.kind"}}</dd>
      <dt><code>date</code></dt><dd>{{t "checkups.column.date"}}</dd>
    </dl>
    <p class="muted">{{t "checkups.columnsAdvice"}}</p>
    <div class="row"><a class="button" href="/console/checkups/template.csv">{{icon "download"}}{{t "checkups.template"}}</a></div>
  </section>
</div>
{{end}}
