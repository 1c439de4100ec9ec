{{define "title"}}{{t "nav.notices"}}{{end}}

{{define "actions"}}<a class="button primary" href="/console/notices/new">{{icon "plus"}}{{t "notices.new"}}</a>{{end}}

{{define "content"}}
<nav class="tabs" aria-label="{{t "common.status"}}">
  <a href="/console/notices"{{if not .Data.Status}} aria-current="page"{{end}}>{{t "common.all"}}</a>
  {{range .Data.Statuses}}
  <a href="/console/notices?status={{.}}"{{if eq . $.Data.Status}} aria-current="page"{{end}}>{{t (print "notices.status." .)}}</a>
  {{end}}
</nav>
<section class="card stack">
  <form method="get" class="filters">
    <input type="hidden" name="status" value="{{.Data.Status}}">
    {{template "search" field .Form "q" "notices.searchLabel"}}
    <button class="button">{{t "common.search"}}</button>
  </form>
  {{if .Data.Page.Rows}}
  <div class="table-scroll">
    <table>
      <thead>
        <tr>
          <th>{{t "notices.title"}}</th>
          <th>{{t "notices.audience"}}</th>
          <th>{{t "notices.publishAt"}}</th>
          <th>{{t "common.status"}}</th>
          <th class="numeric">{{t "notices.readBy"}}</th>
        </tr>
      </thead>
      <tbody>
        {{range .Data.Page.Rows}}
        <tr>
          <th scope="row" class="notice-summary"><a href="/console/notices/{{.Notice.ID}}">{{.Notice.Title}}</a><small>{{.Excerpt}}</small></th>
          <td class="nowrap">{{or ($.MunicipalityName .Audience) (t "notices.both")}}</td>
          <td class="nowrap">{{with .Notice.PublishedAt}}{{dateTime .}}{{else}}–{{end}}</td>
          <td>{{template "noticeStatus" .Notice.Status}}</td>
          <td class="numeric">{{if eq .Notice.Status "draft" "scheduled"}}–{{else}}{{number .ReadCount}}{{end}}</td>
        </tr>
        {{end}}
      </tbody>
    </table>
  </div>
  {{else if .URL.Query.Get "q"}}
  {{template "empty" empty "search" (t "common.noMatches") (t "common.noMatchesAdvice")}}
  {{else if .Data.Status}}
  {{template "empty" empty "bell" (t "common.noMatches") (t "notices.noMatchesAdvice")}}
  {{else}}
  {{template "empty" empty "bell" (t "notices.emptyTitle") (t "notices.emptyAdvice")}}
  {{end}}
  {{template "pager" .Data.Page}}
</section>
{{end}}
