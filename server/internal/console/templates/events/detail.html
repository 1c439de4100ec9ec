{{define "title"}}{{.Data.Event.Title}}{{end}}

{{define "back"}}{{template "backLink" link "/console/events" (t "nav.events")}}{{end}}

{{define "actions"}}
{{with .Data.Event}}{{if not .CancelledAt}}
<a class="button" href="/console/events/{{.ID}}/edit">{{t "common.edit"}}</a>
{{if ne .Status "ended"}}
<form method="post" action="/console/events/{{.ID}}/cancel">
  <button class="button danger" data-confirm="{{t "events.cancelQuestion"}}">{{t "events.cancel"}}</button>
</form>
<a class="button primary" href="/console/events/{{.ID}}/code">{{icon "qr-code"}}{{t (print "events.open." .CodeMode)}}</a>
{{end}}
{{end}}{{end}}
{{end}}

{{define "content"}}
<div class="columns">
  <div class="stack">
    {{if eq .Data.Event.Status "open"}}{{template "eventDesk" .}}{{end}}
    {{template "eventAttendees" .}}
  </div>
  <div class="stack">
    {{with .Data.Event}}
    {{if or (eq .Status "open") (eq .Status "upcoming")}}{{template "eventCode" .}}{{end}}
    <section class="card stack">
      <div class="row spread"><h2>{{t "events.details"}}</h2>{{template "eventStatus" .}}</div>
      {{with .ImageID}}<img class="event-image" src="/images/{{.}}" alt="">{{end}}
      <dl class="facts">
        <dt>{{t "events.period"}}</dt><dd>{{template "eventPeriod" .}}</dd>
        <dt>{{t "events.venue"}}</dt><dd>{{.Venue}}</dd>
        <dt>{{t "events.points"}}</dt><dd>{{number .Points}}</dd>
      </dl>
      {{with .Description}}<p class="prose">{{.}}</p>{{end}}
    </section>
    {{end}}
  </div>
</div>
{{end}}

{{define "eventDesk"}}
<form method="post" action="/console/events/{{.Data.Event.ID}}/check-in" class="card stack">
  <h2>{{t "events.desk"}}</h2>
  {{template "participantNumberInput" .Form}}
  <div class="row"><button class="button primary">{{t "events.checkIn"}}</button></div>
</form>
{{end}}

{{define "eventCode"}}
<section class="card stack">
  <h2>{{t "events.codeMode"}}</h2>
  <p class="muted">{{t (print "events.modeAdvice." .CodeMode)}}</p>
  <form method="post" action="/console/events/{{.ID}}/reissue" class="row">
    <button class="button" data-confirm="{{t "events.reissueQuestion"}}">{{t "events.reissue"}}</button>
  </form>
</section>
{{end}}

{{define "eventAttendees"}}
<section class="card stack">
  <h2>{{t "events.attendeeCount" "Count" .Data.Event.AttendeeCount}}</h2>
  {{if .Data.Event.AttendeeCount}}
  <form method="get" action="/console/events/{{.Data.Event.ID}}" class="filters">
    {{template "search" field .Form "q" "events.attendeeSearchLabel"}}
    <button class="button">{{t "common.search"}}</button>
  </form>
  {{end}}
  {{if .Data.Attendees.Rows}}
  <div class="table-scroll">
    <table>
      <thead>
        <tr><th>{{t "events.participant"}}</th><th>{{t "participantNumber.label"}}</th><th>{{t "events.checkedInAt"}}</th><th>{{t "events.method"}}</th></tr>
      </thead>
      <tbody>
        {{range .Data.Attendees.Rows}}
        <tr>
          <th scope="row">{{if .ProfileID}}{{.Nickname}}{{else}}<span class="muted">{{t "events.deletedAccount"}}</span>{{end}}</th>
          <td class="nowrap">{{participantNumber .ParticipantNumber}}</td>
          <td>{{dateTime .CreatedAt}}</td>
          <td>{{t (print "events.method." .Method)}}</td>
        </tr>
        {{end}}
      </tbody>
    </table>
  </div>
  {{else if .Data.Event.AttendeeCount}}
  {{template "empty" empty "search" (t "common.noMatches") (t "common.noMatchesAdvice")}}
  {{else}}
  {{template "empty" empty "users" (t "events.noAttendeesTitle") (t "events.noAttendeesAdvice")}}
  {{end}}
  {{template "pager" .Data.Attendees}}
</section>
{{end}}
