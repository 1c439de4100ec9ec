{{define "title"}}{{if .Data}}{{t "malls.edit"}}{{else}}{{t "malls.add"}}{{end}}{{end}}
{{define "back"}}{{template "backLink" link "/console/malls" (t "nav.malls")}}{{end}}

{{define "content"}}
<div class="columns">
  <form method="post" class="card form">
    {{template "localized" field $.Form "name" "malls.name"}}
    {{template "localized" field $.Form "address" "malls.address"}}
    {{template "localized" field $.Form "description" "malls.description" | rows 3 | hint (t "malls.descriptionHint")}}
    <div class="field-pair">
      {{template "input" field $.Form "opensAt" "malls.opensAt" | type "time" | required}}
      {{template "input" field $.Form "closesAt" "malls.closesAt" | type "time" | required | hint (t "malls.closesAtHint")}}
    </div>
    <div class="field-pair">
      {{template "textarea" field $.Form "points" "malls.points" | rows 6 | required | hint (t "malls.pointsHint")}}
      {{template "input" field $.Form "radiusM" "malls.radius" | inputMode "numeric" | hint (t "malls.radiusHint")}}
    </div>
    {{template "checkbox" field $.Form "active" "malls.active" | hint (t "malls.activeHint")}}
    <div class="row"><button class="button primary">{{t "common.save"}}</button></div>
  </form>

  <div class="stack">
    <section class="card stack">
      <h2>{{t "malls.guideTitle"}}</h2>
      <ol class="mall-guide">
        <li>{{t "malls.guideFind"}}</li>
        <li>{{t "malls.guideCopy"}}</li>
        <li>{{t "malls.guidePaste"}}</li>
      </ol>
      <p class="muted">{{t "malls.guideCorners"}}</p>
    </section>
    {{with .Data}}
    <section class="card stack">
      <h2>{{t "malls.savedBoundary"}}</h2>
      {{template "mallOutline" .}}
    </section>
    {{end}}
  </div>
</div>
{{end}}
