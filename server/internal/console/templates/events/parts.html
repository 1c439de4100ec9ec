{{/* Each part takes an event. */}}

{{define "eventPeriod" -}}
{{dateTime .StartsAt}} – {{if eq (day .StartsAt) (day .EndsAt)}}{{time .EndsAt}}{{else}}{{dateTime .EndsAt}}{{end}}
{{- end}}

{{define "eventStatus" -}}
<span class="badge{{if eq .Status "open"}} success{{else if eq .Status "cancelled"}} danger{{else if eq .Status "ended"}} neutral{{end}}">{{t (print "events.status." .Status)}}</span>
{{- end}}

{{define "eventBackLink"}}{{template "backLink" link (print "/console/events/" .ID) (t "events.backToEvent")}}{{end}}

{{define "eventHeading"}}
<header>
  <div class="brand">{{template "logo"}}<strong>{{t "layout.product"}}</strong></div>
  <h1>{{.Title}}</h1>
  <p>{{template "eventPeriod" .}}<br>{{.Venue}}</p>
  <p class="event-sign-points">{{t "events.sign.earn" "Count" .Points}}</p>
</header>
{{end}}

{{define "eventSteps"}}
<ol>
  <li>{{t "events.sign.step1"}}</li>
  <li>{{t "events.sign.step2"}}</li>
  <li>{{t "events.sign.step3"}}</li>
</ol>
{{end}}
