{{define "title"}}{{t "nav.staff"}}{{end}}

{{define "actions"}}<a class="button primary" href="/console/staff/new">{{icon "plus"}}{{t "staff.invite"}}</a>{{end}}

{{define "content"}}
<section class="card stack">
  <form method="get" class="filters">
    {{template "search" field .Form "q" "staff.search"}}
    <button class="button">{{t "common.search"}}</button>
  </form>
  {{with .Data.Rows}}
  <div class="table-scroll">
    <table>
      <thead>
        <tr>
          <th>{{t "staff.name"}}</th><th>{{t "common.email"}}</th><th>{{t "staff.role"}}</th><th>{{t "common.status"}}</th>
          <th><span class="visually-hidden">{{t "common.actions"}}</span></th>
        </tr>
      </thead>
      <tbody>
        {{range .}}
        <tr>
          <th scope="row">{{.Name}}{{if eq .ID $.Member.ID}} <span class="badge">{{t "staff.you"}}</span>{{end}}</th>
          <td>{{.Email}}</td>
          <td class="nowrap">{{t (print "role." .Role)}}</td>
          <td>{{template "staffStatus" .}}</td>
          <td class="cell-actions"><a class="button small" href="/console/staff/{{.ID}}">{{t "staff.manage"}}<span class="visually-hidden"> {{.Name}}</span></a></td>
        </tr>
        {{end}}
      </tbody>
    </table>
  </div>
  {{else}}
  {{template "empty" empty "search" (t "common.noMatches") (t "common.noMatchesAdvice")}}
  {{end}}
  {{template "pager" .Data}}
</section>
{{end}}
