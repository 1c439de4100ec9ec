{{define "title"}}{{if .Data.Event}}{{t "events.edit"}}{{else}}{{t "events.new"}}{{end}}{{end}}

{{define "back"}}
{{with .Data.Event}}{{template "eventBackLink" .}}{{else}}{{template "backLink" link "/console/events" (t "nav.events")}}{{end}}
{{end}}

{{define "content"}}
<form method="post" enctype="multipart/form-data" class="card form narrow">
  {{template "input" field .Form "title" "events.title" | required}}
  {{template "input" field .Form "venue" "events.venue" | required}}
  <div class="field-pair">
    {{template "input" field .Form "startsAt" "events.startsAt" | type "datetime-local" | required | hint (t "events.startsAtHint")}}
    {{template "input" field .Form "endsAt" "events.endsAt" | type "datetime-local" | required}}
  </div>
  {{template "input" field .Form "points" "events.points" | inputMode "numeric" | required | hint (t "events.pointsHint" "Count" .Data.MaxPoints)}}
  {{template "textarea" field .Form "description" "events.description" | rows 6}}
  {{template "radios" field .Form "codeMode" "events.codeMode" | option "poster" (t "events.mode.poster") | option "rotating" (t "events.mode.rotating") | hint (t "events.codeModeHint")}}
  {{template "imageField" .Form}}
  <div class="row"><button class="button primary">{{if .Data.Event}}{{t "common.save"}}{{else}}{{t "events.publish"}}{{end}}</button></div>
</form>
{{end}}
