{{/* Takes the time of the last refresh, or nil. */}}
{{define "reportFreshness"}}{{with .}}{{t "reports.asOf" "Time" (dateTime .)}}{{else}}{{t "reports.notRefreshed"}}{{end}}{{end}}

{{define "reportPeriodName"}}{{if .IsFiscalYear}}{{t "reports.fiscalYear" "Year" .String}}{{else}}{{month .FirstMonth}}{{end}}{{end}}

{{/* Takes the page's root. The export link names the municipality, which an admin may change in another tab. */}}
{{define "reportActions"}}
{{if gt (len .Data.Periods) 1}}
<form method="get" class="row report-period">
  <select name="period" aria-label="{{t "reports.period"}}">
    {{range .Data.Periods}}<option value="{{.}}"{{if eq .String $.Data.Period.String}} selected{{end}}>{{template "reportPeriodName" .}}</option>{{end}}
  </select>
  <button class="button">{{t "reports.show"}}</button>
</form>
{{else}}
<span class="report-period-name">{{template "reportPeriodName" .Data.Period}}</span>
{{end}}
<a class="button primary" href="/console/reports/export?period={{.Data.Period}}&amp;pageMunicipality={{.Sidebar.Municipality}}">{{icon "download"}}{{t "reports.export"}}</a>
{{end}}

{{define "reportTable"}}
<section class="card report-table">
  <h2>{{.Title}}</h2>
  <div class="table-scroll" tabindex="0" role="group" aria-label="{{.Title}}">
    <table>
      <thead>
        <tr>{{range $index, $header := .Headers}}<th scope="col"{{if $index}} class="numeric"{{end}}>{{$header}}</th>{{end}}</tr>
      </thead>
      <tbody>
        {{range $row := .Rows}}
        <tr{{if .IsTotal}} class="report-total"{{end}}>
          <th scope="row">{{.Label}}</th>
          {{range .Values}}
          <td class="numeric">{{if $row.IsSuppressed}}<span role="img" aria-label="{{t "reports.suppressed"}}">*</span>{{else if .IsKnown}}{{number .Value}}{{else}}–{{end}}</td>
          {{end}}
        </tr>
        {{end}}
      </tbody>
    </table>
  </div>
  {{with .Note}}<p><small>{{.}}</small></p>{{end}}
</section>
{{end}}
