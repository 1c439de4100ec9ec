{{define "title"}}{{t "checkups.new"}}{{end}}

{{define "back"}}{{template "checkupBackLink"}}{{end}}

{{define "content"}}
<div class="columns even">
  <form method="post" action="/console/checkups/new" class="card stack">
    {{template "radios" field .Form "kind" "checkups.kind" | option "checkup" (t "checkups.kind.checkup") | option "body_comp" (t "checkups.kind.body_comp")}}
    {{template "input" field .Form "takenOn" "checkups.takenOn" | type "date" | required}}
    {{template "participantNumberInput" .Form}}
    <div class="row"><button class="button primary">{{t "checkups.add"}}</button></div>
  </form>
  <section class="card">
    <h2>{{t "checkups.recent"}}</h2>
    <ul class="list">
      {{range .Data}}
      <li class="list-row">
        <span class="tile">{{if eq .Checkup.Kind "checkup"}}{{icon "stethoscope"}}{{else}}{{icon "scale"}}{{end}}</span>
        <div>
          <strong>{{.Nickname}}</strong>
          <small>{{participantNumber .ParticipantNumber}} · {{template "checkupKind" .Checkup.Kind}} · {{date .Checkup.TakenOn}}</small>
        </div>
      </li>
      {{else}}
      <li class="list-row muted">{{t "checkups.emptyTitle"}}</li>
      {{end}}
    </ul>
  </section>
</div>
{{end}}
