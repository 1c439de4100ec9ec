{{define "title"}}{{.Data.Event.Title}}{{end}}

{{define "body"}}
<nav class="event-toolbar row spread" data-event-toolbar>
  {{template "eventBackLink" .Data.Event}}
  <div class="row">
    <span class="muted">{{t "events.display.lockHint"}}</span>
    <button class="button primary" data-event-lock>{{icon "log-out"}}{{t "events.display.lock"}}</button>
  </div>
</nav>
<main class="event-sign event-display" data-event-display="/console/events/{{.Data.Event.ID}}/display-code" data-token="{{.Data.Token}}">
  {{template "eventHeading" .Data.Event}}
  <figure data-state="code" hidden>
    <img alt="{{t "events.sign.qrCode"}}">
    <progress max="{{.Data.RotationPeriodMs}}" aria-label="{{t "events.display.timeLeft"}}"></progress>
    <figcaption>{{t "events.sign.typeInstead"}}<strong data-testid="check-in-code"></strong></figcaption>
  </figure>
  <p class="alert warning" role="alert" data-state="offline" hidden>{{t "events.display.offline"}}</p>
  <p class="alert warning" role="alert" data-state="revoked" hidden>{{t "events.display.revoked"}}</p>
  <p class="alert" role="alert" data-state="closed" hidden>{{t "events.display.closed"}}</p>
  {{template "eventSteps"}}
</main>
{{end}}
