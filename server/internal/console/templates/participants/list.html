{{define "title"}}{{t "nav.participants"}}{{end}}
{{define "subtitle"}}{{t "participants.subtitle"}}{{end}}

{{define "content"}}
{{$search := .Data.Search}}
<div class="row spread">
  <form method="get" action="/console/participants" class="filters participant-search">
    {{template "search" field $.Form "q" "participants.search" | autofocus}}
    <button class="button">{{t "common.search"}}</button>
  </form>
  <nav class="tabs" aria-label="{{t "common.status"}}">
    <a href="/console/participants"{{if not (or $search.IsSuspendedOnly $search.Query)}} aria-current="page"{{end}}>{{t "participants.newest"}}</a>
    <a href="/console/participants?suspended=true"{{if $search.IsSuspendedOnly}} aria-current="page"{{end}}>{{t "participants.suspended"}}</a>
  </nav>
</div>
<section class="card">
  {{if .Data.Page.Rows}}
  <div class="table-scroll">
    <table>
      <thead>
        <tr>
          <th scope="col">{{t "participants.nickname"}}</th>
          <th scope="col">{{t "participants.number"}}</th>
          <th scope="col">{{t "participants.district"}}</th>
          <th scope="col">{{t "participants.registeredOn"}}</th>
          <th scope="col">{{t "common.status"}}</th>
        </tr>
      </thead>
      <tbody>
        {{range .Data.Page.Rows}}
        <tr>
          <th scope="row"><a href="/console/participants/{{.ID}}">{{.Nickname}}</a></th>
          <td class="nowrap">{{participantNumber .ParticipantNumber}}</td>
          <td>{{localize (index $.Data.DistrictNames .DistrictID)}}</td>
          <td class="nowrap">{{day .CreatedAt}}</td>
          <td>{{if .SuspendedAt}}<span class="badge danger">{{t "participants.suspended"}}</span>{{else}}<span class="badge success">{{t "participants.active"}}</span>{{end}}</td>
        </tr>
        {{end}}
      </tbody>
    </table>
  </div>
  {{else if $search.Query}}
  {{template "empty" empty "search" (t "common.noMatches") (t "participants.noMatchesAdvice")}}
  {{else if $search.IsSuspendedOnly}}
  {{template "empty" empty "circle-check" (t "participants.noneSuspended") (t "participants.noneSuspendedAdvice")}}
  {{else}}
  {{template "empty" empty "users" (t "participants.emptyTitle") (t "participants.emptyAdvice")}}
  {{end}}
  {{template "pager" .Data.Page}}
</section>
{{end}}
