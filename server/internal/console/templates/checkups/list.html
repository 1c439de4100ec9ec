{{define "title"}}{{t "nav.checkups"}}{{end}}

{{define "subtitle"}}{{t "checkups.subtitle"}}{{end}}

{{define "actions"}}
<a class="button" href="/console/checkups/import">{{icon "upload"}}{{t "checkups.import"}}</a>
<a class="button primary" href="/console/checkups/new">{{icon "plus"}}{{t "checkups.new"}}</a>
{{end}}

{{define "content"}}
<nav class="tabs" aria-label="{{t "common.status"}}">
  {{range .Data.Statuses}}
  <a href="/console/checkups?status={{.}}"{{if eq . $.Data.Status}} aria-current="page"{{end}}>{{t (print "checkups.status." .)}}</a>
  {{end}}
</nav>
<section class="card stack">
  <form method="get" action="/console/checkups" class="filters">
    <input type="hidden" name="status" value="{{.Data.Status}}">
    {{template "search" field .Form "q" "participantNumber.label"}}
    {{template "select" field .Form "kind" "checkups.kind" | option "" (t "common.all") | option "checkup" (t "checkups.kind.checkup") | option "body_comp" (t "checkups.kind.body_comp")}}
    <button class="button">{{t "common.search"}}</button>
  </form>
  {{if .Data.Page.Rows}}
  {{template "checkupTable" .Data}}
  {{else if .Data.IsFiltered}}
  {{template "empty" empty "search" (t "common.noMatches") (t "checkups.noMatchesAdvice")}}
  {{else}}
  {{template "empty" empty "stethoscope" (t "checkups.emptyTitle") (t "checkups.emptyAdvice")}}
  {{end}}
  {{template "pager" .Data.Page}}
</section>
{{end}}

{{define "checkupTable"}}
{{$isPending := eq .Status "pending"}}
<form method="post" action="/console/checkups/confirm" class="stack">
  {{if $isPending}}
  <div class="row">
    <button class="button primary small" data-requires-selection data-confirm="{{t "checkups.confirmQuestion"}}">{{t "checkups.confirmSelected"}}</button>
    <button class="button danger small" data-requires-selection formaction="/console/checkups/void" data-confirm="{{t "checkups.voidQuestion"}}">{{t "checkups.voidSelected"}}</button>
    {{if and (not .IsFiltered) (or .Page.NextURL .Page.PreviousURL)}}
    <button class="button small" formaction="/console/checkups/confirm-all" name="listedAt" value="{{.ListedAt}}" data-confirm="{{t "checkups.confirmAllQuestion"}}">{{t "checkups.confirmAll" "Count" .PendingCount}}</button>
    {{end}}
  </div>
  {{end}}
  <div class="table-scroll">
    <table>
      <thead>
        <tr>
          {{if $isPending}}<th class="cell-select">{{template "selectAll"}}</th>{{end}}
          <th>{{t "checkups.participant"}}</th>
          <th>{{t "checkups.kind"}}</th>
          <th>{{t "checkups.takenOn"}}</th>
          <th>{{t "checkups.enteredAt"}}</th>
          {{if $isPending}}<th><span class="visually-hidden">{{t "common.actions"}}</span></th>{{end}}
        </tr>
      </thead>
      <tbody>
        {{range .Page.Rows}}
        <tr>
          {{if $isPending}}
          <td><input type="checkbox" name="ids" value="{{.Checkup.ID}}" data-select-row aria-label="{{t "checkups.select" "Nickname" .Nickname}}"></td>
          {{end}}
          <th scope="row">{{.Nickname}}<small>{{participantNumber .ParticipantNumber}}</small></th>
          <td class="nowrap">{{template "checkupKind" .Checkup.Kind}}</td>
          <td class="nowrap">{{date .Checkup.TakenOn}}</td>
          <td class="muted nowrap">{{dateTime .Checkup.CreatedAt}}</td>
          {{if $isPending}}
          <td class="cell-actions">
            {{if .Suspended}}<span class="badge warning">{{t "checkups.suspended"}}</span>
            {{else}}<button class="button small" name="id" value="{{.Checkup.ID}}" data-confirm="{{.Nickname}}: {{t "checkups.confirmQuestion"}}">{{t "checkups.confirm"}}</button>{{end}}
            <button class="button danger small" name="id" value="{{.Checkup.ID}}" formaction="/console/checkups/void" data-confirm="{{.Nickname}}: {{t "checkups.voidQuestion"}}">{{t "checkups.void"}}</button>
          </td>
          {{end}}
        </tr>
        {{end}}
      </tbody>
    </table>
  </div>
</form>
{{end}}
