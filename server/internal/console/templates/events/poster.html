{{define "title"}}{{.Data.Event.Title}}{{end}}

{{define "body"}}
<nav class="event-toolbar row spread no-print">
  {{template "eventBackLink" .Data.Event}}
  <button class="button primary" data-event-print>{{icon "printer"}}{{t "events.print"}}</button>
</nav>
<main class="event-sign event-poster">
  {{template "eventHeading" .Data.Event}}
  <figure>
    <img src="{{.Data.Code.ImageURL}}" alt="{{t "events.sign.qrCode"}}">
    <figcaption>{{t "events.sign.typeInstead"}}<strong data-testid="check-in-code">{{.Data.Code.Digits}}</strong></figcaption>
  </figure>
  {{template "eventSteps"}}
</main>
{{end}}
