{{/* Takes the form state. The form needs enctype="multipart/form-data"; read it with getCSVFile. */}}
{{define "csvFields"}}{{template "csvFileFields" field . "file" "csv.file" | hint (t "csv.fileHint")}}{{end}}

{{/* Takes the file field, for an import whose hint states other limits. */}}
{{define "csvFileFields"}}
{{template "input" . | type "file" | accept ".csv,.tsv,.txt" | maxBytes 2097152 | required}}
{{template "select" field .Form "encoding" "csv.encoding" | option "utf-8" "UTF-8" | option "shift_jis" "Shift_JIS" | hint (t "csv.encodingHint")}}
{{end}}

{{/* Takes the result of toCSVFaults. Each cause needs a message csv.cause.<cause>. */}}
{{define "csvFaults"}}
{{with .}}
<div class="alert danger" role="alert">{{icon "circle-alert"}}<p>{{t "csv.refused"}}</p></div>
<section class="card">
  <div class="table-scroll">
    <table id="csv-faults">
      <thead><tr><th scope="col">{{t "csv.row"}}</th><th scope="col">{{t "csv.column"}}</th><th scope="col">{{t "csv.cause"}}</th></tr></thead>
      <tbody>
        {{range .Shown}}
        <tr>
          <th scope="row">{{or .Row "–"}}</th>
          <td class="nowrap">{{or .Column "–"}}</td>
          <td>{{t (print "csv.cause." .Cause) "Column" .Column}}</td>
        </tr>
        {{end}}
      </tbody>
    </table>
  </div>
  {{with .HiddenCount}}<p class="muted">{{t "csv.moreFaults" "Count" .}}</p>{{end}}
</section>
{{end}}
{{end}}
