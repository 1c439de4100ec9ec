{{define "title"}}{{t "checkups.previewTitle"}}{{end}}

{{define "back"}}{{template "backLink" link "/console/checkups/import" (t "checkups.import")}}{{end}}

{{define "subtitle"}}{{t "checkups.previewAdvice"}}{{end}}

{{define "content"}}
<section class="card stack">
  <form method="post" action="/console/checkups/import/save" class="row spread">
    <input type="hidden" name="csv" value="{{.Data.CSV}}">
    <h2>{{t "checkups.previewSummary" "Count" .Data.RowCount "Points" (number .Data.TotalPoints)}}</h2>
    <button class="button primary">{{t "checkups.importAsPending"}}</button>
  </form>
  <div class="table-scroll">
    <table>
      <thead>
        <tr><th>{{t "checkups.participant"}}</th><th>{{t "participantNumber.label"}}</th><th>{{t "checkups.kind"}}</th><th>{{t "checkups.takenOn"}}</th></tr>
      </thead>
      <tbody>
        {{range .Data.Shown}}
        <tr>
          <th scope="row">{{.Resident.Nickname}}</th>
          <td class="nowrap">{{participantNumber .Resident.ParticipantNumber}}</td>
          <td class="nowrap">{{template "checkupKind" .Kind}}</td>
          <td class="nowrap">{{date .TakenOn}}</td>
        </tr>
        {{end}}
      </tbody>
    </table>
  </div>
  {{if lt (len .Data.Shown) .Data.RowCount}}<p class="muted">{{t "checkups.previewTruncated" "Count" (len .Data.Shown)}}</p>{{end}}
</section>
{{end}}
