{{define "title"}}{{.Data.Notice.Title}}{{end}}

{{define "back"}}{{template "backLink" link "/console/notices" (t "nav.notices")}}{{end}}

{{define "actions"}}
{{if and .Data.CanChange (ne .Data.Notice.Status "withdrawn")}}
<a class="button" href="/console/notices/{{.Data.Notice.ID}}/edit">{{t "common.edit"}}</a>
{{end}}
{{end}}

{{define "content"}}
{{$notice := .Data.Notice}}
{{$path := print "/console/notices/" $notice.ID}}
{{$audience := or (.MunicipalityName .Data.Audience) (t "notices.both")}}
<div class="columns even">
  <section class="card stack">
    <h2>{{t "notices.preview"}}</h2>
    {{template "noticePreview" .Data}}
  </section>
  <div class="stack">
    <dl class="card facts">
      <dt>{{t "common.status"}}</dt><dd>{{template "noticeStatus" $notice.Status}}</dd>
      <dt>{{t "notices.audience"}}</dt><dd>{{$audience}}</dd>
      {{with $notice.PublishedAt}}<dt>{{t "notices.publishAt"}}</dt><dd>{{dateTime .}}</dd>{{end}}
      <dt>{{t "notices.updatedAt"}}</dt><dd>{{dateTime $notice.UpdatedAt}}</dd>
      {{if eq $notice.Status "published" "withdrawn"}}
      <dt>{{t "notices.readBy"}}</dt><dd><strong>{{t "notices.readCount" "Count" .Data.ReadCount}}</strong></dd>
      {{end}}
    </dl>
    {{if not .Data.CanChange}}
    <div class="alert">{{icon "info"}}<p>{{t "notices.adminOnly"}}</p></div>
    {{else if eq $notice.Status "published"}}
    <form method="post" action="{{$path}}/withdraw" class="card stack">
      <p class="muted">{{t "notices.withdrawHint"}}</p>
      <div class="row"><button class="button danger" data-confirm="{{t "notices.withdrawQuestion"}}">{{t "notices.withdraw"}}</button></div>
    </form>
    {{else if ne $notice.Status "withdrawn"}}
    <form method="post" action="{{$path}}/publish" class="card stack">
      <p class="muted">{{t "notices.publishHint"}}</p>
      <div class="row">
        <button class="button primary" data-confirm="{{t "notices.publishQuestion" "Audience" $audience}}">{{t "notices.publish"}}</button>
      </div>
    </form>
    <form method="post" action="{{$path}}/schedule" class="card stack">
      {{template "input" field .Form "publishAt" "notices.publishLater" | type "datetime-local" | required}}
      <div class="row">
        <button class="button">{{t "notices.schedule"}}</button>
        {{if eq $notice.Status "scheduled"}}
        <button class="button quiet" formaction="{{$path}}/unschedule" formnovalidate>{{t "notices.unschedule"}}</button>
        {{end}}
      </div>
    </form>
    {{if eq $notice.Status "draft"}}
    <form method="post" action="{{$path}}/delete">
      <button class="button danger" data-confirm="{{t "notices.deleteQuestion"}}">{{t "notices.delete"}}</button>
    </form>
    {{end}}
    {{end}}
  </div>
</div>
{{end}}

{{define "noticePreview"}}
<div class="notice-phone stack">
  <div class="card notice-notification">
    {{template "logo"}}
    <div class="notice-summary"><strong>{{.Notice.Title}}</strong><small>{{.Excerpt}}</small></div>
  </div>
  <article class="card stack">
    <h3>{{.Notice.Title}}</h3>
    {{with .Notice.ImageID}}<img src="/images/{{.}}" alt="{{t "image.current"}}">{{end}}
    <p class="prose">{{range .Body}}{{if .URL}}{{template "noticeLink" .}}{{else}}{{.Text}}{{end}}{{end}}</p>
  </article>
</div>
{{end}}

{{/* Only a web address, whose text is its URL, opens here. An email address or phone number is just marked. */}}
{{define "noticeLink" -}}
{{if eq .URL .Text}}<a href="{{.URL}}" target="_blank" rel="noreferrer">{{.Text}}</a>{{else}}<u>{{.Text}}</u>{{end}}
{{- end}}
