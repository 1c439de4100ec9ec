{{define "title"}}{{t "nav.events"}}{{end}}

{{define "actions"}}<a class="button primary" href="/console/events/new">{{icon "plus"}}{{t "events.new"}}</a>{{end}}

{{define "content"}}
<nav class="tabs" aria-label="{{t "events.period"}}">
  <a href="/console/events"{{if not .Data.IsEnded}} aria-current="page"{{end}}>{{t "events.current"}}</a>
  <a href="/console/events?ended=true"{{if .Data.IsEnded}} aria-current="page"{{end}}>{{t "events.status.ended"}}</a>
</nav>
<section class="card stack">
  <form method="get" class="filters">
    <input type="hidden" name="ended" value="{{.Data.IsEnded}}">
    {{template "search" field .Form "q" "events.searchLabel"}}
    <button class="button">{{t "common.search"}}</button>
  </form>
  {{if .Data.Page.Rows}}
  <div class="table-scroll">
    <table>
      <thead>
        <tr>
          <th>{{t "events.event"}}</th>
          <th>{{t "events.period"}}</th>
          <th>{{t "common.status"}}</th>
          <th class="numeric">{{t "events.points"}}</th>
          <th class="numeric">{{t "events.attendees"}}</th>
        </tr>
      </thead>
      <tbody>
        {{range .Data.Page.Rows}}
        <tr>
          <th scope="row"><a href="/console/events/{{.ID}}">{{.Title}}</a><small>{{.Venue}}</small></th>
          <td>{{template "eventPeriod" .}}</td>
          <td>{{template "eventStatus" .}}</td>
          <td class="numeric">{{number .Points}}</td>
          <td class="numeric">{{number .AttendeeCount}}</td>
        </tr>
        {{end}}
      </tbody>
    </table>
  </div>
  {{else if .Form.Values.Get "q"}}
  {{template "empty" empty "search" (t "common.noMatches") (t "common.noMatchesAdvice")}}
  {{else}}
  {{template "empty" empty "calendar-check" (t "events.emptyTitle") (t "events.emptyAdvice")}}
  {{end}}
  {{template "pager" .Data.Page}}
</section>
{{end}}
