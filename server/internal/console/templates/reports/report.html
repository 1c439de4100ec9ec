{{define "title"}}{{t "nav.reports"}}{{end}}
{{define "subtitle"}}{{.MunicipalityName .Sidebar.Municipality}} · {{template "reportPeriodName" .Data.Period}} · {{template "reportFreshness" .Data.RefreshedAt}}{{end}}
{{define "actions"}}{{template "reportActions" .}}{{end}}

{{define "content"}}
{{if .Data.RefreshedAt}}
<div class="columns even">
  <div class="stack">
    {{range .Data.Tables.Groups}}{{template "reportTable" .}}{{end}}
    <div class="alert">{{icon "info"}}<p>{{t "reports.groupsNote"}}</p></div>
  </div>
  <div class="stack">{{template "reportTable" .Data.Tables.Points}}{{template "reportTable" .Data.Tables.Exchanges}}</div>
</div>
{{template "reportTable" .Data.Tables.Codes}}
{{else}}
<div class="card">{{template "empty" empty "chart-column" (t "reports.emptyTitle") (t "reports.emptyAdvice")}}</div>
{{end}}
{{end}}
